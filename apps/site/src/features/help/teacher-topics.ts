import { FileSpreadsheet, GraduationCap, Inbox, Send, Tablet } from 'lucide-react'

import type { HelpTopic } from './types'

export const TEACHER_TOPICS: HelpTopic[] = [
  {
    id: 'classroom-tablets',
    icon: Tablet,
    title: 'Prepare classroom tablets',
    introduction:
      'Do this once on each tablet. A test cannot start without the lock, and the lock does not stop the keyboard from suggesting answers.',
    definitions: {
      'The lock on iPad':
        'Turn on Settings › Accessibility › Guided Access, and set a passcode that students do not know. Triple-click the top or Home button to start or end it.',
      'The lock on Android':
        'Search Settings for “pin”, and turn on App pinning. A student can unpin the app, and the result then says so.',
      'Keyboard suggestions':
        'On iPad, open Settings › General › Keyboard and turn off Predictive Text, Auto-Correction and Check Spelling. On Android, turn off suggestions and auto-correction in the keyboard’s settings. To test spelling, turn off dictation too.',
      'Sending results': 'Add a sending account, as described next.',
    },
  },
  {
    id: 'sending-account',
    icon: Send,
    title: 'Set up the sending account',
    introduction:
      'Tablets send results from an e-mail account that you provide. Without one, students send the result from their own mail app.',
    steps: [
      'Create an account that is used for nothing else. Never use your own.',
      'For Gmail, turn on 2-Step Verification and create an app password.',
      'On each tablet, open Settings › Sending account in Tallyword. Choose the provider, enter the address and password, and save.',
      'Under “Send a test to”, enter your own address. Tap Send a test e-mail, and check that it arrives.',
    ],
    note: 'The provider must offer SMTP with SSL/TLS, usually on port 465. Microsoft 365 and iCloud do not, but you can receive results at any address.',
  },
  {
    id: 'creating-a-test',
    icon: GraduationCap,
    title: 'Create a class test',
    steps: [
      'Open the Teacher tab and pick a list.',
      'Enter the test’s name and the address for results. Add a time limit if you want one.',
      'Tap Create class test, and share the file by e-mail or your classroom platform.',
    ],
    note: 'Send it when the lesson starts. A test sent earlier can be tried at home.',
  },
  {
    id: 'saving-results',
    icon: Inbox,
    title: 'Save results from your inbox',
    introduction:
      'Search your mail for the test code, save the results as files, and drop them on Gradebook or Check a result. For a single e-mail, copy and paste its text.',
    definitions: {
      Gmail:
        'Select the results, choose More › Forward as attachment, and send that to yourself. Open it and choose More › Download message. That one file holds the whole class.',
      Outlook:
        'Select the results and drag them into a folder on your computer. On the web, open a message and choose More actions › Download.',
      'Apple Mail': 'Select the results and drag them into a folder in Finder.',
    },
  },
  {
    id: 'grading',
    icon: FileSpreadsheet,
    title: 'Grade a test',
    steps: [
      'Drop the result e-mails on Gradebook, with last time’s spreadsheet if you have one.',
      'Choose the grade scale. Select a student to see their answers or correct their name.',
      'To change a grade, type it under Override, on the page or in the spreadsheet.',
      'Download the spreadsheet. It is your only copy: this site keeps nothing.',
    ],
    note: 'The check reveals an edited e-mail. It cannot stop someone who takes the app apart to forge a whole result, so look twice at a repeat attempt or an odd start time.',
  },
]
