import type { ImportedWordList } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { PreviewStep } from './preview/PreviewStep'
import { ProblemStep } from './ProblemStep'

/** For text whose lines may be pairs with a delimiter that only the user can name. */
export function NoWordsStep({ wordList }: { wordList: ImportedWordList }): JSX.Element {
  const { t } = useTranslation()
  const [isAdjusting, setIsAdjusting] = useState(false)

  if (isAdjusting) return <PreviewStep wordList={wordList} />
  return (
    <ProblemStep
      problem="noWordsFound"
      action={{ label: t('import.chooseDelimiter'), onPress: () => setIsAdjusting(true) }}
    />
  )
}
