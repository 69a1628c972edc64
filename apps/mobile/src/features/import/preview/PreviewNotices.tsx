import { countRequiredLists, MAX_LIST_ITEM_COUNT, type ImportedWordList } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import { SkippedLinesNotice } from './SkippedLinesNotice'

export function PreviewNotices({ wordList }: { wordList: ImportedWordList }): JSX.Element {
  const { t } = useTranslation()
  const { items, skippedLines } = wordList
  const listCount = countRequiredLists(items.length)

  return (
    <>
      {listCount === 0 && (
        <Notice
          tone="primary"
          title={t('import.problems.noWordsFound.title')}
          message={t('import.preview.noWords')}
        />
      )}
      {listCount > 1 && (
        <Notice
          tone="primary"
          title={t('import.preview.splitTitle')}
          message={t('import.preview.splitMessage', {
            count: listCount,
            maxCount: MAX_LIST_ITEM_COUNT,
          })}
        />
      )}
      {skippedLines.length > 0 && <SkippedLinesNotice skippedLines={skippedLines} />}
    </>
  )
}
