import { yieldToEventLoop } from '../../browser/yield-to-event-loop'
import { checkMessage } from './check-message'
import { detectFileFormat } from './mail/file-format'
import { splitMbox } from './mail/split-mbox'
import type { CheckedEmail } from './types'

export const MAX_TOTAL_MEGABYTES = 500

// postal-mime waits for another browser process to read each Blob, so a batch runs concurrently.
const BATCH_SIZE = 20

/** Receives the completed share of the work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void

export function exceedsSizeLimit(files: readonly { size: number }[]): boolean {
  return files.reduce((byteCount, file) => byteCount + file.size, 0) > MAX_TOTAL_MEGABYTES * 1e6
}

interface MessageSource {
  fileName: string
  /** Null if the file could not be read, as for a dropped directory. */
  bytes: Uint8Array | null
}

async function readMessages(file: File): Promise<MessageSource[]> {
  const buffer = await file.arrayBuffer().catch(() => null)
  const content = buffer && new Uint8Array(buffer)
  const messages = content && detectFileFormat(content) === 'mbox' ? splitMbox(content) : [content]
  return messages.map((bytes) => ({ fileName: file.name, bytes }))
}

async function checkSource({ fileName, bytes }: MessageSource): Promise<CheckedEmail[]> {
  if (!bytes) return [{ fileName, verdict: 'unreadable', reason: 'unsupportedFile' }]
  return checkMessage(bytes, fileName)
}

/** Checks every message in `files`. A file that cannot be read becomes an unreadable entry. */
export async function checkFiles(
  files: readonly File[],
  onProgress?: ProgressListener,
): Promise<CheckedEmail[]> {
  const sources = (await Promise.all(files.map(readMessages))).flat()
  const emailGroups: CheckedEmail[][] = []
  for (let startIndex = 0; startIndex < sources.length; startIndex += BATCH_SIZE) {
    const batch = sources.slice(startIndex, startIndex + BATCH_SIZE)
    emailGroups.push(...(await Promise.all(batch.map(checkSource))))
    onProgress?.(emailGroups.length / sources.length)
    await yieldToEventLoop()
  }
  return emailGroups.flat()
}
