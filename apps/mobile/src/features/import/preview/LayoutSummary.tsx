import type { ImportedWordList } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import { Text } from '../../../components/Text'
import { useAnnouncement } from '../../../hooks/use-announcement'

/** Shows the effect of each change while the sheet covers the preview. */
export function LayoutSummary({ wordList }: { wordList: ImportedWordList }): JSX.Element {
  const { t } = useTranslation()
  const { items, skippedLines } = wordList
  const [firstItem] = items

  const wordCountText = t('common.wordCount', { count: items.length })
  const skippedText = t('import.skipped.title', { count: skippedLines.length })
  const title = skippedLines.length > 0 ? `${wordCountText} · ${skippedText}` : wordCountText
  useAnnouncement(title)

  return (
    <Notice tone={firstItem ? 'success' : 'warning'} title={title}>
      <Text variant="caption" color="onSurface" numberOfLines={1}>
        {firstItem
          ? t('import.adjust.firstPair', { prompt: firstItem.prompt, answer: firstItem.answer })
          : t('import.adjust.noPair')}
      </Text>
    </Notice>
  )
}
