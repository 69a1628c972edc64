import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

import { createContentSecurityPolicyPlugin } from './plugins/content-security-policy'
import { createDesignTokensPlugin } from './plugins/design-tokens'
import { PAGE_PATHS } from './src/page-paths'

export default defineConfig({
  appType: 'mpa',
  // Relative asset URLs let one build work under any base path.
  base: './',
  // The site shares the app's build settings.
  envDir: '../mobile',
  envPrefix: 'EXPO_PUBLIC_',
  plugins: [react(), createDesignTokensPlugin(), createContentSecurityPolicyPlugin()],
  server: { port: 5173, strictPort: true },
  clearScreen: false,
  build: {
    // The Content-Security-Policy allows neither data: URLs nor the polyfill's fetch().
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: { input: Object.values(PAGE_PATHS).map((path) => `${path}index.html`) },
  },
})
