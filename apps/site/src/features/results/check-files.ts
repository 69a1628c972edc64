import { yieldToEventLoop } from '../../browser/yield-to-event-loop'
import { checkMessage } from './check-message'
import { detectFileFormat } from './mail/file-format'
import { splitMbox } from './mail/split-mbox'
import type { CheckedEmail } from './types'

export const MAX_TOTAL_MEGABYTES = 500

/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void

export function exceedsSizeLimit(files: readonly { size: number }[]): boolean {
  return files.reduce((byteCount, file) => byteCount + file.size, 0) > MAX_TOTAL_MEGABYTES * 1e6
}

/** Checks every message in `files`. A file that cannot be read becomes an unreadable entry. */
export async function checkFiles(
  files: readonly File[],
  onProgress?: ProgressListener,
): Promise<CheckedEmail[]> {
  const emails: CheckedEmail[] = []
  for (const [fileIndex, file] of files.entries()) {
    // Reading fails for a dropped directory.
    const buffer = await file.arrayBuffer().catch(() => null)
    if (!buffer) {
      emails.push({ fileName: file.name, verdict: 'unreadable', reason: 'unsupportedFile' })
      continue
    }
    const bytes = new Uint8Array(buffer)
    const messages = detectFileFormat(bytes) === 'mbox' ? splitMbox(bytes) : [bytes]
    for (const [messageIndex, message] of messages.entries()) {
      emails.push(...(await checkMessage(message, file.name)))
      onProgress?.((fileIndex + (messageIndex + 1) / messages.length) / files.length)
      await yieldToEventLoop()
    }
  }
  return emails
}
