import { swapColumns, type FirstLineRole, type TextDetails, type TextLayout } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ChipGroup } from './ChipGroup'
import { DelimiterField } from './DelimiterField'

const FIRST_LINE_ROLES: FirstLineRole[] = ['title', 'header', 'item']

interface LayoutFieldsProps {
  details: TextDetails
  /** What `overrides` leaves out is detected again, as the columns are for a new delimiter. */
  onChange: (overrides: Partial<TextLayout>) => void
}

export function LayoutFields({ details, onChange }: LayoutFieldsProps): JSX.Element {
  const { t } = useTranslation()
  const { layout, columns } = details
  const columnOptions = columns.map(({ index, label }) => ({ value: index, label }))

  function selectColumn(change: Partial<TextLayout>): void {
    const nextLayout = { ...layout, ...change }
    const isOtherSide = nextLayout.promptColumnIndex === nextLayout.answerColumnIndex
    onChange(isOtherSide ? swapColumns(layout) : nextLayout)
  }

  return (
    <>
      <DelimiterField value={layout.delimiter} onChange={(delimiter) => onChange({ delimiter })} />
      <ChipGroup
        label={t('import.adjust.firstLine')}
        options={FIRST_LINE_ROLES.map((value) => ({
          value,
          label: t(`import.adjust.firstLineRoles.${value}`),
        }))}
        value={layout.firstLineRole}
        onChange={(firstLineRole) => onChange({ delimiter: layout.delimiter, firstLineRole })}
      />
      {columns.length > 2 && (
        <>
          <ChipGroup
            label={t('import.adjust.promptColumn')}
            options={columnOptions}
            value={layout.promptColumnIndex}
            onChange={(promptColumnIndex) => selectColumn({ promptColumnIndex })}
          />
          <ChipGroup
            label={t('import.adjust.answerColumn')}
            options={columnOptions}
            value={layout.answerColumnIndex}
            onChange={(answerColumnIndex) => selectColumn({ answerColumnIndex })}
          />
        </>
      )}
    </>
  )
}
