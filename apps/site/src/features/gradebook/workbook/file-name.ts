import { formatResultDateTime } from '@tallyword/core'

/** Returns a name with the local date and time, such as "Gradebook 2027-01-05 14.30.xlsx". */
export function createWorkbookFileName(savedAt: number): string {
  const dateTime = formatResultDateTime(savedAt, -new Date(savedAt).getTimezoneOffset())
  return `Gradebook ${dateTime.replace(':', '.')}.xlsx`
}
