export interface SharedFile {
  fileName: string
  mimeType: string
  text: string
}

/** The system share sheet. Neither platform reports reliably whether the user sent anything. */
export interface Sharing {
  shareText: (text: string) => Promise<void>
  shareFile: (file: SharedFile) => Promise<void>
}
