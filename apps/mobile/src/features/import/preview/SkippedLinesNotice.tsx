import { MAX_ITEM_TEXT_LENGTH, type SkippedLine } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import { Text } from '../../../components/Text'

const INITIAL_LINE_COUNT = 3
const PAGE_SIZE = 50

export function SkippedLinesNotice({ skippedLines }: { skippedLines: SkippedLine[] }): JSX.Element {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT)
  const showMoreAction = {
    label: t('import.showMore'),
    onPress: () => setVisibleCount(visibleCount + PAGE_SIZE),
  }

  return (
    <Notice
      tone="warning"
      title={t('import.skipped.title', { count: skippedLines.length })}
      action={skippedLines.length > visibleCount ? showMoreAction : undefined}
    >
      {skippedLines.slice(0, visibleCount).map(({ lineNumber, excerpt, reason }, index) => (
        <Text key={index} variant="caption" color="onSurface">
          {t(`import.skipped.${reason}`, { lineNumber, excerpt, maxLength: MAX_ITEM_TEXT_LENGTH })}
        </Text>
      ))}
    </Notice>
  )
}
