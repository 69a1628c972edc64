import { z } from 'zod'

import { matchingOptionsSchema } from '../matching'
import {
  createTextSchema,
  languagePairSchema,
  MAX_LIST_ITEM_COUNT,
  MAX_TITLE_LENGTH,
  wordPairSchema,
  type FieldErrorCode,
} from '../word-list'

/** The name becomes the title of the student's mistake list. */
export const MAX_TEST_NAME_LENGTH = MAX_TITLE_LENGTH
export const MAX_STUDENT_NAME_LENGTH = 60
export const MAX_EMAIL_ADDRESS_LENGTH = 254
export const MIN_TIME_LIMIT_MIN = 1
export const MAX_TIME_LIMIT_MIN = 120
export const TEST_CODE_LENGTH = 8

const INVALID: FieldErrorCode = 'invalid'

export const studentNameSchema = createTextSchema(MAX_STUDENT_NAME_LENGTH)

export const emailAddressSchema = createTextSchema(MAX_EMAIL_ADDRESS_LENGTH).pipe(z.email(INVALID))

/** The fields of the teacher's form. */
export const classTestSettingsSchema = z.object({
  name: createTextSchema(MAX_TEST_NAME_LENGTH),
  teacherEmail: emailAddressSchema,
  timeLimitMin: z
    .int(INVALID)
    .min(MIN_TIME_LIMIT_MIN, INVALID)
    .max(MAX_TIME_LIMIT_MIN, INVALID)
    .nullable(),
  shuffle: z.boolean(),
  matchingOptions: matchingOptionsSchema,
})

export type ClassTestSettings = z.infer<typeof classTestSettingsSchema>

/** Every field of a `ClassTest` that its checksum covers. */
export const classTestPayloadSchema = z.object({
  ...classTestSettingsSchema.shape,
  ...languagePairSchema.shape,
  id: z.string().regex(/^[\w-]{1,64}$/),
  testCode: z
    .string()
    .regex(/^[A-Z\d]+$/)
    .length(TEST_CODE_LENGTH),
  items: z.array(wordPairSchema).min(1).max(MAX_LIST_ITEM_COUNT),
})
