import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { goBack } from '../navigation/go-back'
import { sizes, spacing, useLayout } from '../theme'
import { IconButton } from './IconButton'
import { Text } from './Text'

const NAVIGATION_ICONS = { back: ArrowLeft, close: X }

interface ScreenHeaderProps {
  title?: string
  navigationIcon?: keyof typeof NAVIGATION_ICONS
  onNavigate?: () => void
  /** Fills the space between the navigation button and `action`, in place of a title. */
  children?: ReactNode
  action?: ReactNode
}

export function ScreenHeader({
  title,
  navigationIcon = 'back',
  onNavigate = goBack,
  children,
  action,
}: ScreenHeaderProps): JSX.Element {
  const { t } = useTranslation()
  const { columnPadding } = useLayout()
  return (
    // The buttons' touch targets extend into the padding, so their icons align with the column.
    <View style={[styles.header, { paddingHorizontal: columnPadding - spacing.md }]}>
      <IconButton
        icon={NAVIGATION_ICONS[navigationIcon]}
        label={t(`common.${navigationIcon}`)}
        onPress={onNavigate}
      />
      <View style={[styles.content, !action && styles.contentAtEdge]}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  content: { flex: 1 },
  contentAtEdge: { marginRight: spacing.md },
})
