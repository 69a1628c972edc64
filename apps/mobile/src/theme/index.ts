export { durationsMs, radii, sizes, spacing } from '@tallyword/tokens'

export * from './ThemeProvider'
export * from './typography'
export * from './use-colors'
export * from './use-input-theme-props'
export * from './use-layout'
