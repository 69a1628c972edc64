import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { useColors } from '../theme'
import { Pill } from './Pill'
import { TallyMarks } from './TallyMarks'

interface OwedPillProps {
  owedCount: number
  /** Defaults to the bare number. */
  label?: string
  isAnimated?: boolean
}

export function OwedPill({ owedCount, label, isAnimated }: OwedPillProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <Pill
      tone="warning"
      label={label ?? String(owedCount)}
      accessibilityLabel={t('common.owedCount', { count: owedCount })}
      leading={
        <TallyMarks count={owedCount} color={colors.warning} size={16} isAnimated={isAnimated} />
      }
    />
  )
}
