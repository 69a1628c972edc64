import type { ImportError } from './types'

export const MAX_IMPORT_ITEM_COUNT = 20_000

export const TOO_MANY_ITEMS: ImportError = { kind: 'error', code: 'tooLarge', limit: 'itemCount' }
export const TOO_MANY_BYTES: ImportError = { kind: 'error', code: 'tooLarge', limit: 'byteCount' }
