import type { SendingAccount } from '@tallyword/core'

export interface MailCredentials extends SendingAccount {
  password: string
}

export interface ResultMailer {
  /**
   * Resolves when the server has accepted the message, and otherwise rejects with `SmtpError`.
   * An implementation must time out by itself, because the queue waits for each send.
   */
  send: (to: string, subject: string, body: string) => Promise<void>
}
