import { z } from 'zod'

import { DEVIATION_KINDS } from '../class-test'
import type { BlockType, SignedBlockFormat } from '../encoding'
import { MAX_LIST_ITEM_COUNT } from '../word-list'
import type { TestResult } from './types'

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1)
const MAX_UTC_OFFSET_MIN = 24 * 60

const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP)

const resultAnswerSchema = z.object({
  prompt: z.string(),
  expectedAnswer: z.string(),
  givenAnswer: z.string(),
  isCorrect: z.boolean(),
})

export const testResultSchema = z.object({
  attemptId: z.string(),
  attemptNumber: z.int().min(1),
  testCode: z.string(),
  testName: z.string(),
  testChecksum: z.string(),
  studentName: z.string(),
  startedAt: timestampSchema,
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  durationMs: z.number().min(0),
  score: z.int().min(0),
  answers: z.array(resultAnswerSchema).min(1).max(MAX_LIST_ITEM_COUNT),
  deviations: z.array(z.object({ kind: z.enum(DEVIATION_KINDS), occurredAt: timestampSchema })),
}) satisfies z.ZodType<TestResult>

export const PLAIN_PART: BlockType = { label: 'RESULT', version: 1 }

export const ENCODED_BLOCK: SignedBlockFormat<TestResult> = {
  label: 'RESULT DATA',
  version: 1,
  payloadSchema: testResultSchema,
}

export const FIELD_LABELS = [
  'Student',
  'Score',
  'Deviations',
  'Test',
  'Test code',
  'Started',
  'Duration',
  'Attempt on this device',
] as const

export type FieldLabel = (typeof FIELD_LABELS)[number]

export const TABLE_HEADING = 'Answers (item, expected, given, mark)'
export const CORRECT_MARK = 'correct'
export const WRONG_MARK = 'WRONG'
