import { WORD_LISTS_MIGRATION } from './0001-word-lists'
import { CLASS_TESTS_MIGRATION } from './0002-class-tests'
import { DELIVERIES_MIGRATION } from './0003-deliveries'

/** Schema version n is the result of the first n scripts. Never edit a released script: append. */
export const MIGRATIONS: readonly string[] = [
  WORD_LISTS_MIGRATION,
  CLASS_TESTS_MIGRATION,
  DELIVERIES_MIGRATION,
]
