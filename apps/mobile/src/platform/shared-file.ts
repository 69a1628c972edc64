import { createFileName } from '@tallyword/core'

import type { SharedFile } from './sharing'

// Android apps can append .txt to a text/plain attachment, which hides the app's own extensions.
const MIME_TYPES = {
  txt: 'text/plain',
  twlist: 'application/octet-stream',
  twtest: 'application/octet-stream',
}

interface SharedFileInput {
  title: string
  extension: keyof typeof MIME_TYPES
  text: string
}

export function createSharedFile({ title, extension, text }: SharedFileInput): SharedFile {
  return { fileName: createFileName(title, extension), mimeType: MIME_TYPES[extension], text }
}
