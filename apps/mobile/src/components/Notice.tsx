import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, spacing, useToneColors, type Tone } from '../theme'
import { Button, type ButtonProps } from './Button'
import type { IconComponent } from './icon-component'
import { Text } from './Text'

const TONE_ICONS: Record<Tone, IconComponent> = {
  primary: Info,
  neutral: Info,
  success: Check,
  warning: TriangleAlert,
  error: CircleAlert,
}

interface NoticeProps {
  tone: Tone
  title: string
  message?: string
  icon?: IconComponent
  action?: Pick<ButtonProps, 'label' | 'onPress'>
  children?: ReactNode
}

export function Notice({
  tone,
  title,
  message,
  icon: Icon = TONE_ICONS[tone],
  action,
  children,
}: NoticeProps): JSX.Element {
  const { color, backgroundColor } = useToneColors(tone)
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon color={color} size={20} />
      <View style={styles.textColumn}>
        <Text role={tone === 'error' ? 'alert' : undefined} variant="bodyStrong" style={{ color }}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color="onSurface">
            {message}
          </Text>
        )}
        {children}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  textColumn: { flex: 1, gap: 2 },
  // The margins cancel the button's padding, so that its label lines up with the text.
  action: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
})
