export interface BlockType {
  /** Upper-case ASCII words, such as 'CLASS TEST'. */
  label: string
  version: number
}

type TextBlock = { isComplete: true; version: number; content: string } | { isComplete: false }

// Whitespace (U+00A0 included), invisible formatting characters and quote prefixes. A prefix can
// be anywhere once a mail client has removed the line breaks.
const MAIL_FORMATTING = /[\s\p{Cf}>]+/gu

export function formatMarker(boundary: 'BEGIN' | 'END', { label, version }: BlockType): string {
  return `-----${boundary} TALLYWORD ${label} V${version}-----`
}

/** Removes every character that a mail client may add or drop when it rewraps or quotes `text`. */
export function stripMailFormatting(text: string): string {
  return text.replace(MAIL_FORMATTING, '')
}

function endsInsideBeginMarker(strippedText: string, blockType: BlockType): boolean {
  const beginMarker = stripMailFormatting(formatMarker('BEGIN', blockType))
  const markerIndex = strippedText.lastIndexOf('-----B')
  return markerIndex !== -1 && beginMarker.startsWith(strippedText.slice(markerIndex))
}

/**
 * Returns the blocks labelled `blockType.label`, of any version, in the order of `text`. A marker
 * without a counterpart of the same version gives an incomplete block, so an edit to one marker
 * line never hides the block.
 */
export function findBlocks(text: string, blockType: BlockType): TextBlock[] {
  const strippedText = stripMailFormatting(text)
  const label = stripMailFormatting(blockType.label)
  const markerPattern = new RegExp(`-----(BEGIN|END)TALLYWORD${label}V(\\d+)-----`, 'g')
  const markers = Array.from(strippedText.matchAll(markerPattern), (match) => ({
    isBegin: match[1] === 'BEGIN',
    version: Number(match[2]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }))
  if (markers.length === 0) {
    return endsInsideBeginMarker(strippedText, blockType) ? [{ isComplete: false }] : []
  }

  return markers.flatMap((marker, index): TextBlock[] => {
    if (!marker.isBegin) return markers[index - 1]?.isBegin ? [] : [{ isComplete: false }]
    const nextMarker = markers[index + 1]
    if (!nextMarker || nextMarker.isBegin || nextMarker.version !== marker.version) {
      return [{ isComplete: false }]
    }
    const content = strippedText.slice(marker.endIndex, nextMarker.startIndex)
    return [{ isComplete: true, version: marker.version, content }]
  })
}
