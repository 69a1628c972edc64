import { useState } from 'react'

import { exceedsSizeLimit, type ProgressListener } from './check-files'

export type ReadFiles = (files: File[], onProgress: ProgressListener) => Promise<void>

export type ReadErrorCode = 'tooLarge' | 'insecureContext' | 'busy' | 'failed'

interface FileReaderState {
  /** From 0 to 1 while files are being read, otherwise null. */
  progress: number | null
  errorCode: ReadErrorCode | null
  submitFiles: (files: File[]) => void
}

export function useFileReader(readFiles: ReadFiles): FileReaderState {
  const [progress, setProgress] = useState<number | null>(null)
  const [errorCode, setErrorCode] = useState<ReadErrorCode | null>(null)

  function submitFiles(files: File[]): void {
    if (files.length === 0) return
    if (progress !== null) return setErrorCode('busy')
    // Web Crypto exists only in a secure context.
    if (!window.isSecureContext) return setErrorCode('insecureContext')
    if (exceedsSizeLimit(files)) return setErrorCode('tooLarge')

    setErrorCode(null)
    setProgress(0)
    // Rounding limits a large mailbox to 100 renders.
    readFiles(files, (fraction) => setProgress(Math.floor(fraction * 100) / 100))
      .catch(() => setErrorCode('failed'))
      .finally(() => setProgress(null))
  }

  return { progress, errorCode, submitFiles }
}
