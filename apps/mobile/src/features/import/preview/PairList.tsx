import { FlashList } from '@shopify/flash-list'
import type { WordPair } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { CardSegment } from '../../../components/CardSegment'
import { spacing, useLayout } from '../../../theme'
import { PairRow } from './PairRow'

const COLLAPSED_ROW_COUNT = 5

interface PairListProps {
  items: WordPair[]
  header: JSX.Element
  footer?: JSX.Element
}

export function PairList({ items, header, footer }: PairListProps): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  const [isExpanded, setIsExpanded] = useState(false)
  // The button takes the space of one row, so it never hides just one.
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ROW_COUNT + 1

  const showAllRow = (
    <CardSegment index={items.length - 1} segmentCount={items.length}>
      <Button
        variant="text"
        label={t('import.preview.showAll', { count: items.length })}
        onPress={() => setIsExpanded(true)}
      />
    </CardSegment>
  )
  return (
    <FlashList
      data={isCollapsed ? items.slice(0, COLLAPSED_ROW_COUNT) : items}
      renderItem={({ item, index }) => (
        <CardSegment index={index} segmentCount={items.length}>
          <PairRow pair={item} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          {isCollapsed && showAllRow}
          {footer}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: columnPadding, paddingBottom: spacing.lg }}
    />
  )
}
