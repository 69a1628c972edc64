import { normalizeStoredText, truncateText } from '../word-list'

// An allow list, because the name is also part of a file:// URI and of mail headers.
const UNSAFE_CHARACTER = /[^\p{L}\p{M}\p{N} _(),-]/gu
const APOSTROPHE = /['’]/g
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|(?:com|lpt)[\d¹²³])$/i
const DEFAULT_BASE_NAME = 'Tallyword'

// At 4 bytes a character this stays under the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 60

/** Returns a name that is valid on iOS, Android, Windows and macOS. `extension` has no dot. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(APOSTROPHE, '').replace(UNSAFE_CHARACTER, ' ')
  const baseName = truncateText(normalizeStoredText(safeTitle), MAX_BASE_NAME_LENGTH)
  if (WINDOWS_DEVICE_NAME.test(baseName)) return `${DEFAULT_BASE_NAME} ${baseName}.${extension}`
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`
}
