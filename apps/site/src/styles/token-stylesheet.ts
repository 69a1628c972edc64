import {
  darkColors,
  durationsMs,
  fontSizes,
  lightColors,
  radii,
  sizes,
  spacing,
} from '@tallyword/tokens'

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

/** Returns the app's tokens as CSS custom properties, such as `--color-on-surface`. */
export function createTokenStylesheet(): CSSStyleSheet {
  const stylesheet = new CSSStyleSheet()
  stylesheet.replaceSync(`
    :root, ::backdrop {
      ${formatProperties('color', lightColors)}
      ${formatProperties('space', spacing, formatRem)}
      ${formatProperties('radius', radii, formatRem)}
      ${formatProperties('size', sizes, formatRem)}
      ${formatProperties('font', fontSizes, formatRem)}
      ${formatProperties('duration', durationsMs, (durationMs) => `${durationMs}ms`)}
    }
    @media (prefers-color-scheme: dark) {
      :root, ::backdrop { ${formatProperties('color', darkColors)} }
    }`)
  return stylesheet
}
