import { darkColors, lightColors } from '.'

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_schemeName, colors) => {
  test.each([
    ['onSurface', 'background'],
    ['onSurfaceVariant', 'background'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['onSurfaceVariant', 'outlineVariant'],
    ['onSurfaceVariant', 'errorContainer'],
    ['onSurfaceVariant', 'successContainer'],
    ['onPrimary', 'primary'],
    ['primary', 'primaryContainer'],
    ['error', 'errorContainer'],
    ['success', 'successContainer'],
    ['warning', 'warningContainer'],
  ])('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})
