import type { Plugin } from 'vite'

// default-src also covers connect-src, so a script cannot send data even to the site's own host.
const DIRECTIVES = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
]

/** Applies to the build only: the dev server needs inline scripts and a WebSocket. */
export function createContentSecurityPolicyPlugin(): Plugin {
  return {
    name: 'tallyword:content-security-policy',
    apply: 'build',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: { 'http-equiv': 'Content-Security-Policy', content: DIRECTIVES.join('; ') },
        injectTo: 'head-prepend',
      },
    ],
  }
}
