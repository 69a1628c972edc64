import type { ColorTokens } from '@tallyword/tokens'
import { useTheme } from 'react-native-paper'

import type { AppTheme } from './paper-theme'

export type ColorName = keyof ColorTokens

/** A foreground colour and the tinted background that it is legible on. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
} as const

export type Tone = keyof typeof TONES

export function useColors(): ColorTokens {
  return useTheme<AppTheme>().colors
}

export function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const colors = useColors()
  return { color: colors[TONES[tone].foreground], backgroundColor: colors[TONES[tone].background] }
}
