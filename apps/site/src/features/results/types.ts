import type { ResultDifference, TestResult, UnreadableReason } from '@tallyword/core'

export const VERDICTS = [
  'unchanged',
  /** The subject or plain part differs from the encoded block, whose HMAC holds. */
  'changed',
  /** The block's HMAC holds, but the e-mail names another student or test. */
  'foreignBlock',
  /** The block fails its HMAC. */
  'damagedBlock',
] as const

export type Verdict = (typeof VERDICTS)[number]

export interface EmailSource {
  fileName: string
  subject?: string
}

export interface ReadableEmail extends EmailSource {
  verdict: Verdict
  /** From the block if it belongs to this e-mail; otherwise as the e-mail claims. */
  studentName: string
  testCode: string
  /** The block's content, or null for `damagedBlock`. */
  result: TestResult | null
  differences: ResultDifference[]
  /** Equal for copies of the same subject and body. */
  fingerprint: string
}

export interface UnreadableEmail extends EmailSource {
  verdict: 'unreadable'
  reason: UnreadableReason | 'archive' | 'unsupportedFile'
}

export type CheckedEmail = ReadableEmail | UnreadableEmail
