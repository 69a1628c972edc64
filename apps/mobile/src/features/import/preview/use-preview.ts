import {
  parseText,
  reverseLanguagePair,
  swapSides,
  type ImportedWordList,
  type LanguagePair,
  type TextLayout,
} from '@tallyword/core'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDefaultLanguagePair } from '../../../hooks/use-default-language-pair'
import { useToast } from '../../../providers/ToastProvider'

/** The list with the user's changes applied. */
export interface Preview extends ImportedWordList {
  languagePair: LanguagePair
  /** False if the input does not name its languages, so that a default is shown. */
  hasOwnLanguages: boolean
  setLanguagePair: (languagePair: LanguagePair) => void
  toggleSides: () => void
  adjustLayout: (overrides: Partial<TextLayout>) => void
}

export function usePreview(initialList: ImportedWordList): Preview {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const defaultLanguagePair = useDefaultLanguagePair()
  const [wordList, setWordList] = useState(initialList)
  const [chosenLanguagePair, setLanguagePair] = useState<LanguagePair>()
  const [isSwapped, setIsSwapped] = useState(false)

  const displayedList = useMemo(
    () => (isSwapped ? swapSides(wordList) : wordList),
    [isSwapped, wordList],
  )
  const languagePair = chosenLanguagePair ?? displayedList.languagePair ?? defaultLanguagePair

  function toggleSides(): void {
    setIsSwapped(!isSwapped)
    setLanguagePair(reverseLanguagePair(languagePair))
  }

  function adjustLayout(overrides: Partial<TextLayout>): void {
    if (!wordList.textDetails) return
    const result = parseText(wordList.textDetails.source, overrides)
    if (result.kind === 'error') return showToast({ message: t('import.problems.itemCount.title') })
    setWordList(result)
    // Chosen columns say which side is which.
    if (overrides.promptColumnIndex !== undefined) setIsSwapped(false)
  }

  return {
    ...displayedList,
    languagePair,
    hasOwnLanguages: wordList.languagePair !== undefined,
    setLanguagePair,
    toggleSides,
    adjustLayout,
  }
}
