import type { ImportError } from '@tallyword/core'

import type { importing } from '../../i18n/en/import'

/** A reason why an import stopped. Each has its own message. */
export type Problem = keyof typeof importing.problems

/** Thrown when content cannot be obtained, before it reaches the parser. */
export class InputError extends Error {
  constructor(readonly problem: Problem) {
    super(`Import input is unavailable (problem: ${problem})`)
  }
}

export function getInputProblem(error: Error, defaultProblem: Problem): Problem {
  return error instanceof InputError ? error.problem : defaultProblem
}

export function getParseProblem(error: Exclude<ImportError, { code: 'unknownEncoding' }>): Problem {
  switch (error.code) {
    case 'tooLarge':
      return error.limit
    case 'unsupportedFileType':
      return error.fileType
    default:
      return error.code
  }
}
