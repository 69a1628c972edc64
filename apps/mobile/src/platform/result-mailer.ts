export interface MailCredentials {
  host: string
  port: number
  senderAddress: string
  username: string
  password: string
}

export interface ResultMailer {
  /** Resolves when the server has accepted the message, and otherwise rejects with `SmtpError`. */
  send: (to: string, subject: string, body: string) => Promise<void>
}
