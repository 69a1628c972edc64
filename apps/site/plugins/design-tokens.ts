import type { Plugin } from 'vite'

// Vite bundles its config's relative imports only, and Node 20 cannot load TypeScript source.
import {
  darkColors,
  durationsMs,
  fontSizes,
  lightColors,
  radii,
  sizes,
  spacing,
} from '../../../packages/tokens/src'
import { createVirtualModulePlugin } from './virtual-module'

const ROOT_FONT_SIZE_PX = 16

function formatProperties<Value>(
  prefix: string,
  tokens: Record<string, Value>,
  formatValue: (value: Value) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase()
      return `--${prefix}-${kebabCaseName}: ${formatValue(value)};`
    })
    .join('\n')
}

function formatRem(sizePx: number): string {
  return `${sizePx / ROOT_FONT_SIZE_PX}rem`
}

function createTokenStylesheet(): string {
  return `
    :root {
      ${formatProperties('color', lightColors)}
      ${formatProperties('space', spacing, formatRem)}
      ${formatProperties('radius', radii, formatRem)}
      ${formatProperties('size', sizes, formatRem)}
      ${formatProperties('font', fontSizes, formatRem)}
      ${formatProperties('duration', durationsMs, (durationMs) => `${durationMs}ms`)}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${formatProperties('color', darkColors)} }
    }`
}

/** Serves the app's tokens as CSS custom properties, such as `--color-on-surface`. */
export function createDesignTokensPlugin(): Plugin {
  return createVirtualModulePlugin('virtual:tokens.css', createTokenStylesheet)
}
