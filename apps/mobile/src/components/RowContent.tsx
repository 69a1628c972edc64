import type { JSX, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing, type Tone } from '../theme'
import type { IconComponent } from './icon-component'
import { IconTile } from './IconTile'
import { Text } from './Text'

export interface RowContentProps {
  title: string
  description?: string
  icon?: IconComponent
  tone?: Tone
  trailing?: ReactNode
  isDisabled?: boolean
}

export function getRowLabel({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title
}

/** The layout of every row. On its own it is a row that cannot be pressed. */
export function RowContent({
  title,
  description,
  icon,
  tone,
  trailing,
  isDisabled,
}: RowContentProps): JSX.Element {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      <View style={styles.textColumn}>
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
          style={styles.text}
        >
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" style={styles.text}>
            {description}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  textColumn: { flex: 1 },
  // Right-to-left words line up with the other rows.
  text: { textAlign: 'left' },
  trailing: { maxWidth: '55%', alignItems: 'flex-end' },
})
