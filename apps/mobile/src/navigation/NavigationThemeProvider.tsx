import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router'
import { useMemo, type JSX, type ReactNode } from 'react'
import { useTheme } from 'react-native-paper'

/** The navigators' background shows during transitions and through a translucent keyboard. */
export function NavigationThemeProvider({ children }: { children: ReactNode }): JSX.Element {
  const { dark, colors } = useTheme()
  const theme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
  }, [dark, colors])

  return <ThemeProvider value={theme}>{children}</ThemeProvider>
}
