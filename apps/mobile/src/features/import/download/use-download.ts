import type { ImportInput } from '@tallyword/core'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useDependencies } from '../../../platform/dependencies'
import { getInputProblem, type Problem } from '../problems'
import { downloadFile } from './download-file'

interface Download {
  isPending: boolean
  problem: Problem | null
  startDownload: () => void
  cancelDownload: () => void
}

export function useDownload(url: string, onDownloaded: (input: ImportInput) => void): Download {
  const dependencies = useDependencies()
  const download = useMutation({
    mutationFn: (abortController: AbortController) =>
      downloadFile(url, dependencies, abortController),
    gcTime: 0,
    meta: { errorMessage: null },
  })

  // Aborts the transfer when it is cancelled or the screen closes.
  const abortController = download.variables
  useEffect(() => () => abortController?.abort(), [abortController])

  return {
    isPending: download.isPending,
    problem: download.error && getInputProblem(download.error, 'downloadFailed'),
    startDownload: () => download.mutate(new AbortController(), { onSuccess: onDownloaded }),
    cancelDownload: download.reset,
  }
}
