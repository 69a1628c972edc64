const LINE_FEED = 0x0a
const SEPARATOR_PREFIX = new TextEncoder().encode('From ')

/**
 * Returns a view of each message in `bytes`, without its separator line. It works on bytes
 * because each message declares its own character set.
 */
export function splitMbox(bytes: Uint8Array): Uint8Array[] {
  const messages: Uint8Array[] = []
  let messageStart = 0
  let lineStart = 0
  while (lineStart < bytes.length) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, lineStart)
    const lineEnd = lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1
    if (SEPARATOR_PREFIX.every((byte, offset) => bytes[lineStart + offset] === byte)) {
      messages.push(bytes.subarray(messageStart, lineStart))
      messageStart = lineEnd
    }
    lineStart = lineEnd
  }
  messages.push(bytes.subarray(messageStart))
  // The first entry is the empty range before the first separator.
  return messages.slice(1)
}
