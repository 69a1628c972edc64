import { Lock, WifiOff } from 'lucide-react'

import type { HelpTopic } from './types'

export const STUDENT_TOPICS: HelpTopic[] = [
  {
    id: 'taking-a-test',
    icon: Lock,
    title: 'Take a class test',
    steps: [
      'Open the file or link from your teacher, and type your name.',
      'Lock the device to Tallyword. On iPad and iPhone, triple-click the top, side or Home button and start Guided Access. On Android, tap Lock now.',
      'Start the test and answer each word. You cannot go back.',
      'When you finish, the app sends your result. End the lock, then practise the words you missed.',
    ],
    note: 'If you leave the app or the lock goes off, the test goes on and your teacher sees when it happened. If the battery dies, open Tallyword again to continue.',
  },
  {
    id: 'unsent-result',
    icon: WifiOff,
    title: 'If your result is not sent',
    introduction: 'Your answers are saved on the device, so nothing is lost.',
    definitions: {
      'No connection':
        'The app sends the result when it is open and back online. Settings › Results queue shows the results that are waiting.',
      'Your own phone':
        'End the lock, then send the result with your mail app or share it as a file. Leave the text as it is: your teacher can see any change.',
    },
  },
]
