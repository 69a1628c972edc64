import { encodeBase64 } from './base64'
import { formatMessage, type MailMessage } from './format-message'
import type { SmtpReply } from './reply'
import { SmtpConnection } from './smtp-connection'
import { SmtpError, type SmtpErrorCode } from './smtp-error'
import type { ConnectionOptions } from './tls-socket'

interface Login {
  username: string
  password: string
}

/** The cause that a permanent (5xx) reply means at each step of the session. */
const REFUSAL_CODES = {
  greeting: 'unsupportedServer',
  EHLO: 'unsupportedServer',
  AUTH: 'loginRefused',
  MAIL: 'senderRefused',
  RCPT: 'recipientRefused',
  DATA: 'messageRefused',
} as const satisfies Record<string, SmtpErrorCode>

type CommandName = keyof typeof REFUSAL_CODES

// The last reply includes the upload and the server's spam scan. Timing out while the server is
// still accepting the message would make the caller's retry a duplicate (RFC 5321, 4.5.3.2.6).
const MESSAGE_TIMEOUT_FACTOR = 6

function checkReply(reply: SmtpReply, commandName: CommandName, expectedStatus: number): void {
  const statusClass = Math.floor(reply.status / 100)
  if (statusClass === Math.floor(expectedStatus / 100)) return

  // A server can echo the credentials in its reply to AUTH.
  const replyText = commandName === 'AUTH' ? '' : ` ${reply.lines.join(' ')}`
  throw new SmtpError(
    statusClass === 4 ? 'serverBusy' : REFUSAL_CODES[commandName],
    `SMTP server replied ${reply.status}${replyText} (command: ${commandName})`,
  )
}

async function runCommand(
  connection: SmtpConnection,
  commandName: CommandName,
  text: string,
  expectedStatus: number,
  timeoutMs?: number,
): Promise<SmtpReply> {
  const reply = await connection.sendCommand(commandName, text, timeoutMs)
  checkReply(reply, commandName, expectedStatus)
  return reply
}

async function authenticateUser(
  connection: SmtpConnection,
  extensions: string[],
  { username, password }: Login,
): Promise<void> {
  const mechanisms = extensions
    .filter((extension) => /^AUTH[ =]/i.test(extension))
    .flatMap((extension) => extension.toUpperCase().split(/[ =]/))

  if (mechanisms.includes('PLAIN')) {
    const response = encodeBase64(`\0${username}\0${password}`)
    await runCommand(connection, 'AUTH', `AUTH PLAIN ${response}`, 235)
  } else if (mechanisms.includes('LOGIN')) {
    await runCommand(connection, 'AUTH', 'AUTH LOGIN', 334)
    await runCommand(connection, 'AUTH', encodeBase64(username), 334)
    await runCommand(connection, 'AUTH', encodeBase64(password), 235)
  } else {
    throw new SmtpError('unsupportedServer', 'The server offers neither AUTH PLAIN nor AUTH LOGIN')
  }
}

/** Resolves when the server has accepted `message`, and otherwise rejects with `SmtpError`. */
export async function sendMail(
  message: MailMessage,
  options: ConnectionOptions & Login,
): Promise<void> {
  const messageText = formatMessage(message)
  const messageTimeoutMs = options.timeoutMs * MESSAGE_TIMEOUT_FACTOR
  const connection = new SmtpConnection(options)
  const closeConnection = (): void => connection.close()

  try {
    checkReply(await connection.readGreeting(), 'greeting', 220)
    // A phone has no domain name, so it identifies itself with an address literal.
    const { lines: extensions } = await runCommand(connection, 'EHLO', 'EHLO [127.0.0.1]', 250)
    await authenticateUser(connection, extensions, options)
    await runCommand(connection, 'MAIL', `MAIL FROM:<${message.from}>`, 250)
    await runCommand(connection, 'RCPT', `RCPT TO:<${message.to}>`, 250)
    await runCommand(connection, 'DATA', 'DATA', 354)
    await runCommand(connection, 'DATA', `${messageText}.`, 250, messageTimeoutMs)
  } catch (error) {
    closeConnection()
    throw error
  }

  // The message is accepted, so the outcome of QUIT neither delays nor fails the send.
  connection.sendCommand('QUIT', 'QUIT').then(closeConnection, closeConnection)
}
