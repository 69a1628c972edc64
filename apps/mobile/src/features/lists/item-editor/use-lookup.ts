import type { LanguagePair } from '@tallyword/core'
import { useTranslation } from 'react-i18next'

import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation'
import { useDependencies } from '../../../platform/dependencies'
import { useToast } from '../../../providers/ToastProvider'

function getTranslatorLanguageCode(languageCode: string): string {
  return languageCode === 'zh' ? 'zh-CN' : languageCode
}

function createLookupUrl(text: string, { promptLang, answerLang }: LanguagePair): string {
  const query = new URLSearchParams({
    sl: getTranslatorLanguageCode(promptLang),
    tl: getTranslatorLanguageCode(answerLang),
    text,
    op: 'translate',
  })
  return `https://translate.google.com/?${query.toString()}`
}

/** Returns a function that opens the translation site for a prompt. */
export function useLookup(languagePair: LanguagePair): (prompt: string) => void {
  const { t } = useTranslation()
  const { browser, connectivity } = useDependencies()
  const { showToast } = useToast()
  return useExclusiveMutation({
    mutationFn: async (prompt: string) => {
      if (await connectivity.isOnline())
        await browser.openUrl(createLookupUrl(prompt, languagePair))
      else showToast({ message: t('lists.itemEditor.lookUpOffline') })
    },
    meta: { errorMessage: t('common.browserError') },
  }).mutate
}
