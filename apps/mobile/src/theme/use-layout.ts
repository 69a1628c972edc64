import { spacing } from '@tallyword/tokens'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MAX_COLUMN_WIDTH = 720
const MIN_TABLET_WIDTH = 600
const MIN_REGULAR_WIDTH = 360

interface Layout {
  isTablet: boolean
  /** True on a small phone, and on any phone with large text. */
  isNarrow: boolean
  /** The horizontal padding that centres content in a column inside the safe area. */
  columnPadding: number
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const minPadding = spacing.lg + Math.max(insets.left, insets.right)
  return {
    isTablet: width >= MIN_TABLET_WIDTH,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    columnPadding: Math.max(minPadding, (width - MAX_COLUMN_WIDTH) / 2),
  }
}
