import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

// default-src also covers connect-src, so fetch() is refused even for the site's own host.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ')

const contentSecurityPolicyPlugin: Plugin = {
  name: 'content-security-policy',
  // The dev server needs inline scripts and a WebSocket.
  apply: 'build',
  transformIndexHtml: () => [
    {
      tag: 'meta',
      attrs: { 'http-equiv': 'Content-Security-Policy', content: CONTENT_SECURITY_POLICY },
    },
  ],
}

export default defineConfig({
  appType: 'mpa',
  // Relative asset URLs let one build work under any base path.
  base: './',
  // The site shares the app's build settings.
  envDir: '../mobile',
  envPrefix: 'EXPO_PUBLIC_',
  plugins: [react(), contentSecurityPolicyPlugin],
  server: { port: 5173, strictPort: true },
  clearScreen: false,
  build: {
    // The policy allows neither data: URLs nor the polyfill's fetch().
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    // exceljs is one prebuilt file of about 930 kB, and is loaded on demand.
    chunkSizeWarningLimit: 1000,
    rolldownOptions: {
      input: ['.', 'open', 'check', 'gradebook', 'help'].map((path) => `${path}/index.html`),
    },
  },
})
