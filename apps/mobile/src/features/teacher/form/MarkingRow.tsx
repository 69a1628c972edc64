import type { MatchingOptions } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ActionRow } from '../../../components/ActionRow'
import { Button } from '../../../components/Button'
import { MatchingOptionRows } from '../../../components/MatchingOptionRows'
import { Sheet } from '../../../components/Sheet'
import { Text } from '../../../components/Text'
import { spacing } from '../../../theme'
import { formatMarking } from './format-marking'

interface MarkingRowProps {
  value: MatchingOptions
  onChange: (matchingOptions: MatchingOptions) => void
}

export function MarkingRow({ value, onChange }: MarkingRowProps): JSX.Element {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const title = t('teacher.marking.title')
  return (
    <>
      <ActionRow
        title={title}
        description={formatMarking(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onDismiss={() => setIsSheetVisible(false)}>
        <View style={styles.content}>
          <Text color="onSurfaceVariant">{t('teacher.marking.explanation')}</Text>
          <MatchingOptionRows value={value} onChange={onChange} />
          <Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingHorizontal: spacing.lg } })
