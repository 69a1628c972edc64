interface ImportMetaEnv {
  readonly EXPO_PUBLIC_SUBMISSION_EMAIL?: string
}

declare module 'virtual:submitted-lists' {
  import type { WordListContent } from '@tallyword/core'

  export const SUBMITTED_LISTS: readonly WordListContent[]
}
