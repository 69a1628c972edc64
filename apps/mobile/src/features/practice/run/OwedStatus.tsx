import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { OwedPill } from '../../../components/OwedPill'
import { Pill } from '../../../components/Pill'

interface OwedStatusProps {
  owedCount: number
  isCleared?: boolean
}

export function OwedStatus({ owedCount, isCleared }: OwedStatusProps): JSX.Element {
  const { t } = useTranslation()
  if (isCleared) return <Pill tone="success" icon={Check} label={t('practice.run.learnt')} />
  return (
    // The pill stays mounted at 0, because only a change of its count draws a stroke.
    <View style={owedCount === 0 && styles.hidden}>
      <OwedPill
        owedCount={owedCount}
        label={t('common.owedCount', { count: owedCount })}
        isAnimated
      />
    </View>
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
