import { SmtpError } from './smtp-error'

export interface SmtpReply {
  status: number
  /** The text of each line, without its status code. */
  lines: string[]
}

const REPLY_LINE = /^\d{3}([ -]|$)/
const MAX_REPLY_LENGTH = 65_536

/** Parses one reply of one or more lines. Returns null while its last line has not arrived. */
export function parseReply(receivedText: string): SmtpReply | null {
  const completeLines = receivedText.split(/\r?\n/).slice(0, -1)
  const isWellFormed = completeLines.every((line) => REPLY_LINE.test(line))
  if (!isWellFormed || receivedText.length > MAX_REPLY_LENGTH) {
    throw new SmtpError('unsupportedServer', 'The server sent data that is not an SMTP reply')
  }

  const lastLine = completeLines.find((line) => line[3] !== '-')
  if (lastLine === undefined) return null
  return { status: Number(lastLine.slice(0, 3)), lines: completeLines.map((line) => line.slice(4)) }
}
