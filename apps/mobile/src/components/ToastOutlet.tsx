import { useIsFocused } from 'expo-router'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { useCurrentToast, useToast } from '../providers/ToastProvider'
import { radii, spacing, textStyles, useLayout } from '../theme'

/** Shows the current toast on the focused screen, where it covers no button and no keyboard. */
export function ToastOutlet(): JSX.Element | null {
  const toast = useCurrentToast()
  const { hideToast } = useToast()
  const isFocused = useIsFocused()
  const { columnPadding } = useLayout()
  if (!toast || !isFocused) return null
  return (
    <Snackbar
      visible
      // ToastProvider owns the timeout, so that it does not restart on each screen.
      duration={Infinity}
      onDismiss={hideToast}
      action={
        toast.action && { ...toast.action, labelStyle: textStyles.bodyStrong, hitSlop: spacing.xs }
      }
      elevation={0}
      wrapperStyle={[styles.wrapper, { paddingHorizontal: columnPadding }]}
      style={styles.snackbar}
    >
      {toast.message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { marginHorizontal: 0, borderRadius: radii.control },
})
