import { z } from 'zod'

import { MAX_ITEM_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits'
import { exceedsLength, isBlankText, normalizeStoredText } from './stored-text'

/** The `message` of an issue raised by a form schema. Screens map it to user text. */
export type FieldErrorCode = 'empty' | 'tooLong' | 'invalid'

/** Returns a schema that normalises one line of required user text and checks `maxLength`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeStoredText)
    .refine((text) => !isBlankText(text), 'empty' satisfies FieldErrorCode)
    .refine((text) => !exceedsLength(text, maxLength), 'tooLong' satisfies FieldErrorCode)
}

const languageCodeSchema = z.string().regex(/^[a-z]{2,3}$/, 'invalid' satisfies FieldErrorCode)

export const languagePairSchema = z.object({
  promptLang: languageCodeSchema,
  answerLang: languageCodeSchema,
})

export const wordPairSchema = z.object({
  prompt: createTextSchema(MAX_ITEM_TEXT_LENGTH),
  answer: createTextSchema(MAX_ITEM_TEXT_LENGTH),
  languagePair: languagePairSchema.optional(),
})

export const wordListDetailsSchema = languagePairSchema.extend({
  title: createTextSchema(MAX_TITLE_LENGTH),
})
