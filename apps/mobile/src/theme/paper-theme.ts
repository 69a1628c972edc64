import { darkColors, lightColors, type ColorTokens } from '@tallyword/tokens'
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { fontFamilies } from './typography'

export type AppTheme = MD3Theme & { colors: ColorTokens }

function createTheme(
  baseTheme: MD3Theme,
  colors: ColorTokens,
  inverseColors: ColorTokens,
): AppTheme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  }
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors)
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors)
