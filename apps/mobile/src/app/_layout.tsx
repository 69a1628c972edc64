export { RootLayout as default } from '../navigation/RootLayout'
export { RouteErrorBoundary as ErrorBoundary } from '../navigation/RouteErrorBoundary'

// Puts Lists beneath a screen that a link opens, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' }
