import type { TestResult } from '@tallyword/core'

import type { Tone } from '../../components/tone'
import type { CheckedEmail, UnreadableEmail } from './types'

export const VERDICT_LABELS: Record<CheckedEmail['verdict'], string> = {
  unchanged: 'Unchanged',
  changed: 'E-mail changed',
  foreignBlock: 'Copied result',
  damagedBlock: 'Encoded part changed',
  unreadable: 'Unreadable',
}

export const VERDICT_TONES: Record<CheckedEmail['verdict'], Tone> = {
  unchanged: 'success',
  changed: 'error',
  foreignBlock: 'error',
  damagedBlock: 'error',
  unreadable: 'warning',
}

export const UNREADABLE_MESSAGES: Record<UnreadableEmail['reason'], string> = {
  noResult:
    'It holds no Tallyword result. Look for a subject that starts with “Result” and the test code.',
  cutOff:
    'Its encoded part is missing or cut off. Use the whole e-mail, down to the last END line.',
  unsupportedVersion: 'It comes from a newer version of Tallyword. Reload this page and try again.',
  tooLarge: 'It is larger than any result that the app sends.',
  archive: 'It is a zip file or an office document. Unzip it first, or save a gradebook as .xlsx.',
  unsupportedFile:
    'It is not an e-mail file, or it is damaged. Save the e-mail as .eml, or paste its text.',
}

export function formatScore(result: TestResult): string {
  return `${result.score}/${result.answers.length}`
}
