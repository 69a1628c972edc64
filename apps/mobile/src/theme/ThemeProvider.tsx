import type { Settings } from '@tallyword/database'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type JSX, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { darkTheme, lightTheme } from './paper-theme'

interface ThemeProviderProps {
  appearance: Settings['appearance']
  children: ReactNode
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): JSX.Element {
  const deviceColorScheme = useColorScheme()
  const isDark = (appearance === 'system' ? deviceColorScheme : appearance) === 'dark'
  const theme = isDark ? darkTheme : lightTheme

  // The native root view shows during rotation and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background)
  }, [theme])

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  )
}
