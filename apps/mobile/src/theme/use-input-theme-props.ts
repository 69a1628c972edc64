import type { TextInputProps } from 'react-native'
import { useTheme } from 'react-native-paper'

type InputThemeProps = Pick<
  TextInputProps,
  'cursorColor' | 'keyboardAppearance' | 'placeholderTextColor'
>

export function useInputThemeProps(): InputThemeProps {
  const { colors, dark } = useTheme()
  return {
    cursorColor: colors.primary,
    keyboardAppearance: dark ? 'dark' : 'light',
    placeholderTextColor: colors.onSurfaceVariant,
  }
}
