import { getLanguageName, type LanguagePair } from '@tallyword/core'

import { i18n } from '.'

/** For example "English to Norwegian". */
export function formatLanguagePair({ promptLang, answerLang }: LanguagePair): string {
  return i18n.t('common.languages.pair', {
    promptLanguage: getLanguageName(promptLang),
    answerLanguage: getLanguageName(answerLang),
  })
}

/** For example "English to Norwegian · 24 words". */
export function formatListDescription(languagePair: LanguagePair, itemCount: number): string {
  return `${formatLanguagePair(languagePair)} · ${i18n.t('common.wordCount', { count: itemCount })}`
}
