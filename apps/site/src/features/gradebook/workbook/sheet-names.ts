import { foldForSearch } from '@tallyword/core'

import { DATA_SHEET_NAME, OVERVIEW_SHEET_NAME, SCALES_SHEET_NAME } from './layout'

// Excel's rules: at most 31 UTF-16 code units, unique ignoring case, and "History" is reserved.
const MAX_NAME_LENGTH = 31
const RESERVED_NAMES = ['History', OVERVIEW_SHEET_NAME, SCALES_SHEET_NAME, DATA_SHEET_NAME]
// The underscore is valid, but could start an escape such as _x0041_.
const FORBIDDEN_RUN = /[\s:\\/?*[\]_\p{Cc}\p{Surrogate}\uFFFE\uFFFF]+/gu
const FORBIDDEN_AT_EDGES = /^[' ]+|[' \p{Surrogate}]+$/gu

function truncateName(name: string, maxLength: number): string {
  return name.slice(0, maxLength).replace(FORBIDDEN_AT_EDGES, '')
}

/** Returns a valid sheet name for `testName` that differs from each of `usedNames`. */
export function createSheetName(testName: string, usedNames: readonly string[]): string {
  const usedKeys = new Set([...RESERVED_NAMES, ...usedNames].map(foldForSearch))
  const validText = testName.replace(FORBIDDEN_RUN, ' ')
  const baseName = truncateName(validText, MAX_NAME_LENGTH) || 'Test'
  let name = baseName
  for (let number = 2; usedKeys.has(foldForSearch(name)); number += 1) {
    const suffix = ` (${number})`
    name = truncateName(baseName, MAX_NAME_LENGTH - suffix.length) + suffix
  }
  return name
}
