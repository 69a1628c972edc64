import Eye from 'lucide-react-native/icons/eye'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Text } from '../../../components/Text'
import { spacing, useColors } from '../../../theme'

export function DeviationNote(): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <View style={styles.note}>
      <Eye color={colors.onSurfaceVariant} size={18} />
      <Text variant="caption" style={styles.text}>
        {t('classTest.start.deviationNote')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
})
