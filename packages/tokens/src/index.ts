/** Design tokens shared by the app and the site. Colour names are Material 3 roles. */

export const lightColors = {
  background: '#F6F6FB',
  surface: '#FFFFFF',
  surfaceVariant: '#EEEFF7',
  outline: '#858AA6',
  outlineVariant: '#E1E3F0',
  onSurface: '#191B2E',
  onSurfaceVariant: '#5A5E78',
  primary: '#4149D0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E8EAFD',
  error: '#BE2B35',
  errorContainer: '#FDE9EA',
  success: '#17753F',
  successContainer: '#E0F5E8',
  warning: '#9A4E00',
  warningContainer: '#FFF0D9',
  backdrop: 'rgba(15, 17, 32, 0.5)',
}

export type ColorTokens = typeof lightColors

export const darkColors: ColorTokens = {
  background: '#0F1120',
  surface: '#1A1D33',
  surfaceVariant: '#242842',
  outline: '#767CA3',
  outlineVariant: '#2D3252',
  onSurface: '#F0F1FB',
  onSurfaceVariant: '#ABB0CE',
  primary: '#A3AAFF',
  onPrimary: '#14174A',
  primaryContainer: '#2A2F63',
  error: '#FF9399',
  errorContainer: '#421D24',
  success: '#6FDD9C',
  successContainer: '#153524',
  warning: '#FFBE66',
  warningContainer: '#3C2B12',
  backdrop: 'rgba(0, 0, 0, 0.65)',
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const

export const sizes = { iconTile: 40, touchTarget: 48, button: 52, field: 56 } as const

export const fontSizes = {
  prompt: 36,
  title: 28,
  heading: 20,
  cardTitle: 17,
  body: 16,
  caption: 14,
  label: 12,
} as const

export const durationsMs = { short: 150, long: 250 } as const
