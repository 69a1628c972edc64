import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing, type Tone } from '../theme'
import type { IconComponent } from './icon-component'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface StatusMessageProps {
  title: string
  message?: string
  icon?: IconComponent
  tone?: Tone
  /** Shown in place of an icon. */
  illustration?: ReactNode
  children?: ReactNode
}

/** The centred body of an empty, error or finished state. */
export function StatusMessage({
  title,
  message,
  icon,
  tone,
  illustration,
  children,
}: StatusMessageProps): JSX.Element {
  return (
    <View style={styles.container}>
      {icon ? <IconTile icon={icon} tone={tone} size={88} /> : illustration}
      <View style={styles.textColumn}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  textColumn: { width: '100%', maxWidth: 420, gap: spacing.sm },
})
