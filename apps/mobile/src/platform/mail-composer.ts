import type { SharedFile } from './sharing'

export interface MailDraft {
  to: string
  subject: string
  body: string
  attachment?: SharedFile
}

/** The device's mail app. It does not report reliably whether the user sent the draft. */
export interface MailComposer {
  isAvailable: () => Promise<boolean>
  composeMail: (draft: MailDraft) => Promise<void>
}
