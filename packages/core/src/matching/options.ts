import { z } from 'zod'

export const matchingOptionsSchema = z.object({
  ignoreCase: z.boolean(),
  ignoreAccents: z.boolean(),
  trimPunctuation: z.boolean(),
})

export type MatchingOptions = z.infer<typeof matchingOptionsSchema>

export const DEFAULT_MATCHING_OPTIONS: MatchingOptions = {
  ignoreCase: true,
  ignoreAccents: false,
  trimPunctuation: true,
}
