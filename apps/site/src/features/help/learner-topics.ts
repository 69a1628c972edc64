import { Download, Mic, Share, Tally5 } from 'lucide-react'

import type { HelpTopic } from './types'

export const LEARNER_TOPICS: HelpTopic[] = [
  {
    id: 'mistake-list',
    icon: Tally5,
    title: 'Clear your mistake list',
    introduction:
      'Each miss adds a tally mark to a word, and each correct answer takes one away. Miss a word five times, and you need five correct answers.',
    steps: [
      'Open a list and tap Practise. The words you miss go into its mistake list.',
      'Tap Practise mistakes.',
      'Keep going until you see “All learnt”. You can stop at any time: every answer is saved.',
    ],
    note: 'In Settings, choose whether capitals, accents and punctuation count.',
  },
  {
    id: 'dictation',
    icon: Mic,
    title: 'Speak instead of typing',
    steps: [
      'Tap the field for a word or an answer.',
      'Switch the keyboard to the language you will speak.',
      'Tap the keyboard’s microphone key, say the word, and check the spelling.',
    ],
    note: 'No microphone key? On iPhone and iPad, turn on Settings › General › Keyboard › Enable Dictation. On Android, turn on voice typing in the keyboard’s settings.',
  },
  {
    id: 'importing',
    icon: Download,
    title: 'Import a word list',
    steps: [
      'On Lists, tap Import.',
      'Paste your words or choose a file. You can also open a file or a Tallyword link from your mail or classroom app.',
      'Check the preview. If the columns look wrong, tap Adjust.',
    ],
    definitions: {
      'Typed text':
        'One pair on each line, such as “dog;hund”. A tab, a dash or a comma works too. A first line with no pair becomes the title.',
      'Excel and Google Sheets': 'Copy the two columns and paste them, or save the sheet as CSV.',
      'Quizlet and Anki': 'Export as plain text, and import that as it is.',
    },
    note: 'A list holds up to 2,000 words. The app offers to split a longer one.',
  },
  {
    id: 'sharing',
    icon: Share,
    title: 'Share a list',
    steps: [
      'Open the list and tap Export.',
      'Choose a link or a list file for someone with Tallyword, or plain text for anyone else.',
      'Pick the app to send it with.',
    ],
    note: 'Only the words are shared, never your mistakes.',
  },
]
