import Check from 'lucide-react-native/icons/check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '../../../components/IconTile'
import { Pill } from '../../../components/Pill'
import { Text } from '../../../components/Text'
import { radii, spacing, useColors, useLayout } from '../../../theme'

export function MistakeBadge({ mistakeCount }: { mistakeCount: number }): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const { isNarrow } = useLayout()
  if (mistakeCount === 0) {
    return isNarrow ? (
      <IconTile tone="success" icon={Check} />
    ) : (
      <Pill tone="success" icon={Check} label={t('lists.home.noMistakes')} />
    )
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors.warningContainer }]}>
      <Text variant="cardTitle" color="warning">
        {mistakeCount}
      </Text>
      <Text variant="small" color="warning">
        {t('lists.home.toFix')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
})
