import { getStringAsync } from 'expo-clipboard'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing'
import { fetch } from 'expo/fetch'
import { Platform } from 'react-native'

import type { ImportSources, ReadableFile, SharedContent } from '../import-sources'
import { getFileNameFromUri } from '../uri-file-name'

function openFile(uri: string): ReadableFile {
  const file = new File(uri)
  return {
    fileName: getFileNameFromUri(uri),
    // A file handle could read a part, but Android opens none for a mail attachment's URI.
    readBytes: async (maxByteCount) => (file.size > maxByteCount ? null : file.bytes()),
  }
}

async function pickFile(): Promise<ReadableFile | null> {
  // Providers report arbitrary types for list files, so the picker offers every file.
  const { assets } = await getDocumentAsync({ type: '*/*' })
  const asset = assets?.[0]
  return asset ? { ...openFile(asset.uri), fileName: asset.name } : null
}

function getSharedContent(): SharedContent | null {
  // On iOS getSharedPayloads throws, because the app has no share extension.
  const [payload] = Platform.OS === 'android' ? getSharedPayloads() : []
  if (!payload) return null
  // The shareType of a text file is 'text' too, so the value tells the two apart.
  return payload.value.startsWith('content://')
    ? { kind: 'file', file: openFile(payload.value) }
    : { kind: 'text', text: payload.value }
}

export const deviceImportSources: ImportSources = {
  pickFile,
  openFile,
  readClipboardText: () => getStringAsync(),
  getSharedContent,
  clearSharedContent: clearSharedPayloads,
  fetchUrl: (url, { signal }) => fetch(url, { signal, credentials: 'omit' }),
}
