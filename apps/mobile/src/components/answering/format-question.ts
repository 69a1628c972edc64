import { getLanguageName, type AnswerHint, type LanguagePair } from '@tallyword/core'

import { i18n } from '../../i18n'

export function formatInstruction({ promptLang, answerLang }: LanguagePair): string {
  if (promptLang === answerLang) return i18n.t('practice.answering.writeAnswer')
  return i18n.t('practice.answering.writeIn', { language: getLanguageName(answerLang) })
}

export function formatHint({ prefix, lastLetter, letterCount }: AnswerHint): string {
  const parts = [
    prefix && i18n.t('practice.answering.hintPrefix', { prefix }),
    lastLetter && i18n.t('practice.answering.hintLastLetter', { lastLetter }),
    letterCount && i18n.t('practice.answering.hintLetterCount', { count: letterCount }),
  ]
  return parts.filter(Boolean).join(' · ')
}
