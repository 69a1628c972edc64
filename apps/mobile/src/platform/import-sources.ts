export interface ReadableFile {
  /** Undefined for a `content://` URI that ends in an identifier instead of a name. */
  fileName: string | undefined
  /** Resolves to null, without reading, if the file has more than `maxByteCount` bytes. */
  readBytes: (maxByteCount: number) => Promise<Uint8Array | null>
}

export type SharedContent = { kind: 'text'; text: string } | { kind: 'file'; file: ReadableFile }

/** The ways in which content to import reaches the app. */
export interface ImportSources {
  /** Resolves to null if the user cancels the picker. */
  pickFile: () => Promise<ReadableFile | null>
  /** Opens a `file://` or `content://` URI received through "Open with". */
  openFile: (uri: string) => ReadableFile
  readClipboardText: () => Promise<string>
  /** Returns what another app sent to this app's Android share target, if anything. */
  getSharedContent: () => SharedContent | null
  /** Deletes the shared files, so call it after reading them. */
  clearSharedContent: () => void
  fetchUrl: (url: string, options: { signal: AbortSignal }) => Promise<Response>
}
