export { formatMessage, type MailMessage } from './format-message'
export { sendMail } from './send-mail'
export { SmtpError, type SmtpErrorCode } from './smtp-error'
export type { TlsSocket } from './tls-socket'
