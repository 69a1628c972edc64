import { File, Paths } from 'expo-file-system'

import type { SharedFile } from '../sharing'

/**
 * Returns the `file://` URI of the written file. The receiving app can read it at any later time,
 * so its removal is left to the operating system's cache eviction.
 */
export function writeCacheFile({ fileName, text }: SharedFile): string {
  // File leaves brackets in a path segment unescaped, and Android rejects the resulting URI.
  const file = new File(`${Paths.cache.uri}outgoing/${encodeURIComponent(fileName)}`)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  return file.uri
}
