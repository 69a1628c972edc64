import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX } from 'react'
import { TouchableRipple } from 'react-native-paper'

import { useColors } from '../theme'
import type { IconComponent } from './icon-component'
import { getRowLabel, RowContent, type RowContentProps } from './RowContent'

interface ActionRowProps extends RowContentProps {
  onPress: () => void
  /** Shown unless `trailing` is given. */
  trailingIcon?: IconComponent
  accessibilityLabel?: string
}

export function ActionRow({
  onPress,
  trailingIcon: TrailingIcon = ChevronRight,
  accessibilityLabel,
  ...content
}: ActionRowProps): JSX.Element {
  const colors = useColors()
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel ?? getRowLabel(content)}
      disabled={content.isDisabled}
      onPress={() => onPress()}
    >
      <RowContent
        trailing={!content.isDisabled && <TrailingIcon color={colors.onSurfaceVariant} size={20} />}
        {...content}
      />
    </TouchableRipple>
  )
}
