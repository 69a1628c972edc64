import { foldForSearch } from '@tallyword/core'

/** Returns a key that is equal for names that differ only in case or spacing. */
export function getStudentKey(studentName: string): string {
  return foldForSearch(studentName).replace(/\s/g, '')
}

const collator = new Intl.Collator(undefined, {
  sensitivity: 'accent',
  numeric: true,
  ignorePunctuation: true,
})

export function compareByStudentName(
  first: { studentName: string },
  second: { studentName: string },
): number {
  return collator.compare(first.studentName, second.studentName)
}
