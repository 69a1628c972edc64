export type SmtpErrorCode =
  /** The host name did not resolve, or the TCP connection was not established. */
  | 'connectionFailed'
  /** The certificate is invalid for the host, or the port does not speak implicit TLS. */
  | 'tlsFailed'
  | 'connectionLost'
  | 'timeout'
  /** The server does not speak SMTP, refuses the session, or offers neither PLAIN nor LOGIN. */
  | 'unsupportedServer'
  /** A 4xx reply to any command. */
  | 'serverBusy'
  | 'loginRefused'
  | 'senderRefused'
  | 'recipientRefused'
  | 'messageRefused'

/** `message` never contains a credential. */
export class SmtpError extends Error {
  override readonly name = 'SmtpError'
  readonly code: SmtpErrorCode

  constructor(code: SmtpErrorCode, message: string) {
    super(message)
    this.code = code
  }
}
