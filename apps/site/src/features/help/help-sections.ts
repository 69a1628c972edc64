import { ShieldCheck } from 'lucide-react'

import { LEARNER_TOPICS } from './learner-topics'
import { STUDENT_TOPICS } from './student-topics'
import { TEACHER_TOPICS } from './teacher-topics'
import type { HelpSection, HelpTopic } from './types'

const PRIVACY_TOPIC: HelpTopic = {
  id: 'privacy',
  icon: ShieldCheck,
  title: 'Privacy',
  introduction: 'Tallyword has no accounts, adverts or tracking.',
  definitions: {
    'Your lists':
      'Words and mistakes are stored on your device and in its own backup. A shared link carries the words inside it, so anyone with the link can read them.',
    'Class tests':
      'The student’s name, answers, times and deviations go by e-mail to the address that the teacher chose.',
    'Look up': 'It opens Google Translate in your browser, which sends Google that word.',
    'This site':
      'E-mails and gradebooks are read inside your browser. They are never uploaded, and are forgotten when you close the page.',
  },
}

export const HELP_SECTIONS: HelpSection[] = [
  { title: 'For learners', topics: LEARNER_TOPICS },
  { title: 'For students', topics: STUDENT_TOPICS },
  { title: 'For teachers', topics: TEACHER_TOPICS },
  { title: 'For everyone', topics: [PRIVACY_TOPIC] },
]
