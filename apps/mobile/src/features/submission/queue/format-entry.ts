import type { QueueEntry } from './result-queue'

const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
})

/** The test's name, and on a second line when it was finished, such as "5 Jan, 09:15". */
export function formatEntryDescription({ testName, finishedAt }: QueueEntry): string {
  return `${testName}\n${DATE_TIME_FORMAT.format(finishedAt)}`
}
