// Safari reads the URL after click() returns, and only once the user has confirmed the download.
const REVOKE_DELAY_MS = 60_000

export function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a')
  // With a text type, mobile browsers append .txt to fileName.
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }))
  link.download = fileName
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS)
}
