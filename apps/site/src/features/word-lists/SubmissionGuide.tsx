import { Globe, Mail, Share } from 'lucide-react'
import type { ReactElement } from 'react'

import { InfoCards } from '../../components/InfoCards'

const SUBMISSION_EMAIL = import.meta.env.EXPO_PUBLIC_SUBMISSION_EMAIL || 'lists@tallyword.example'

const STEPS = [
  {
    icon: Share,
    title: '1. Export your list',
    text: 'Open the list in the app, tap Export, then Submit to public page.',
  },
  {
    icon: Mail,
    title: '2. Send the e-mail',
    text: (
      <>
        The list file goes to <a href={`mailto:${SUBMISSION_EMAIL}`}>{SUBMISSION_EMAIL}</a>.
      </>
    ),
  },
  {
    icon: Globe,
    title: '3. We publish it',
    text: 'Once we have read it, anyone can use it. Your name and address are not shown.',
  },
]

export function SubmissionGuide(): ReactElement {
  return <InfoCards title="Submit a list of your own" cards={STEPS} />
}
