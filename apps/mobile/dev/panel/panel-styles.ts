import { darkColors, spacing } from '@tallyword/tokens'
import { StyleSheet } from 'react-native'

export const panelStyles = StyleSheet.create({
  panel: { backgroundColor: '#000000' },
  bar: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  drawer: { maxHeight: 220, flexGrow: 0 },
  group: { gap: spacing.xs, padding: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: darkColors.surfaceVariant,
  },
  activeButton: { backgroundColor: darkColors.primary },
  text: { color: darkColors.onSurface, fontSize: 12 },
  activeText: { color: darkColors.onPrimary },
  mutedText: { color: darkColors.onSurfaceVariant, fontSize: 12 },
})
