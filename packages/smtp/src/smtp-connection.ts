import { parseReply, type SmtpReply } from './reply'
import { SmtpError, type SmtpErrorCode } from './smtp-error'
import type { ConnectionOptions, TlsSocket } from './tls-socket'

// react-native-tcp-socket forwards only the message of a native error, never its code.
// Android reports a wrong device date as "Chain validation failed".
const TLS_ERROR_MESSAGE = /cert|ssl|tls|handshake|chain validation/i

function getConnectErrorCode(error: Error, host: string): SmtpErrorCode {
  const messageWithoutHost = error.message.replaceAll(host, '')
  return TLS_ERROR_MESSAGE.test(messageWithoutHost) ? 'tlsFailed' : 'connectionFailed'
}

/** Turns a socket's events into one awaited reply per command, each with a timeout. */
export class SmtpConnection {
  private readonly socket: TlsSocket
  private readonly timeoutMs: number
  private isConnected = false
  private receivedText = ''
  private socketError: SmtpError | null = null
  private onSocketEvent: (() => void) | null = null

  constructor({ host, port, timeoutMs, connectTls }: ConnectionOptions) {
    this.timeoutMs = timeoutMs
    this.socket = connectTls(host, port)
    this.socket.on('secureConnect', () => {
      this.isConnected = true
      this.onSocketEvent?.()
    })
    this.socket.on('data', (chunk) => {
      this.receivedText += chunk.toString()
      this.onSocketEvent?.()
    })
    const handleError = (error: Error): void => {
      const code = this.isConnected ? 'connectionLost' : getConnectErrorCode(error, host)
      this.socketError ??= new SmtpError(code, `${host}:${port}: ${error.message}`)
      this.onSocketEvent?.()
    }
    this.socket.on('error', handleError)
    this.socket.on('close', () => handleError(new Error('Connection closed')))
  }

  readGreeting(): Promise<SmtpReply> {
    return this.readReply('greeting', this.timeoutMs)
  }

  /** Errors name `commandName` only, because `text` can hold a credential. */
  async sendCommand(
    commandName: string,
    text: string,
    timeoutMs = this.timeoutMs,
  ): Promise<SmtpReply> {
    try {
      this.socket.write(`${text}\r\n`)
    } catch {
      throw new SmtpError('connectionLost', `Socket is closed (command: ${commandName})`)
    }
    return this.readReply(commandName, timeoutMs)
  }

  close(): void {
    this.socket.destroy()
  }

  private async readReply(commandName: string, timeoutMs: number): Promise<SmtpReply> {
    const timer = setTimeout(() => {
      this.socketError ??= new SmtpError(
        this.isConnected ? 'timeout' : 'connectionFailed',
        `SMTP reply timed out after ${timeoutMs} ms (command: ${commandName})`,
      )
      this.onSocketEvent?.()
    }, timeoutMs)

    try {
      for (;;) {
        // Android can emit the greeting before secureConnect, when write() would still throw.
        const reply = this.isConnected ? parseReply(this.receivedText) : null
        if (reply) {
          this.receivedText = ''
          return reply
        }
        if (this.socketError) throw this.socketError
        await new Promise<void>((resolve) => {
          this.onSocketEvent = resolve
        })
      }
    } finally {
      clearTimeout(timer)
    }
  }
}
