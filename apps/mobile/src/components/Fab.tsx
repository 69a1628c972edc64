import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { radii, sizes, spacing, useLayout } from '../theme'
import { Button, type ButtonProps } from './Button'

/** The bottom padding that lets a list scroll clear of its floating action button. */
export const FAB_CLEARANCE = sizes.field + 2 * spacing.lg

export function Fab({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): JSX.Element {
  const { columnPadding } = useLayout()
  return (
    <View style={[styles.container, { right: columnPadding }]}>
      <Button icon={Plus} label={label} onPress={onPress} style={styles.button} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: spacing.lg,
    borderRadius: radii.control,
    boxShadow: '0 6px 16px rgba(15, 17, 32, 0.28)',
  },
  button: { minHeight: sizes.field, paddingHorizontal: 20 },
})
