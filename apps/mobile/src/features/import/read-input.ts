import { isBlankText, MAX_INPUT_BYTE_COUNT, type ImportInput } from '@tallyword/core'

import type { ImportSources, ReadableFile } from '../../platform/import-sources'
import { InputError } from './problems'

export async function readFile({ fileName, readBytes }: ReadableFile): Promise<ImportInput> {
  const content = await readBytes(MAX_INPUT_BYTE_COUNT)
  if (!content) throw new InputError('byteCount')
  return { content, fileName }
}

export async function readPickedFile(importSources: ImportSources): Promise<ImportInput | null> {
  const file = await importSources.pickFile()
  return file && readFile(file)
}

export async function readClipboard(importSources: ImportSources): Promise<ImportInput> {
  const content = await importSources.readClipboardText()
  // iOS also returns empty text when the user refuses to allow pasting.
  if (isBlankText(content)) throw new InputError('emptyClipboard')
  return { content }
}

export async function readSharedContent(importSources: ImportSources): Promise<ImportInput | null> {
  const shared = importSources.getSharedContent()
  if (!shared) return null
  try {
    return shared.kind === 'file' ? await readFile(shared.file) : { content: shared.text }
  } finally {
    importSources.clearSharedContent()
  }
}
