export interface MailMessage {
  subject?: string
  /** The text of each alternative body: plain, then HTML. */
  bodies: string[]
  attachments: Uint8Array[]
}
