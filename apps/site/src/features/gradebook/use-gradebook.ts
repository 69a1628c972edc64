import { useLayoutEffect, useMemo, useReducer, useState } from 'react'

import { downloadFile } from '../../browser/download-file'
import type { ReadFiles } from '../results/use-file-reader'
import { type GradebookFiles, readGradebookFiles } from './read-files'
import { gradeTests } from './rules/grade-tests'
import { INITIAL_GRADEBOOK_STATE, reduceGradebook, type TestEdit } from './rules/gradebook-state'
import type { GradedTest } from './rules/types'
import { createWorkbookFileName } from './workbook/file-name'

interface GradebookController {
  tests: GradedTest[]
  hasUnsavedChanges: boolean
  /** The content of each drop, oldest first. */
  addedFiles: GradebookFiles[]
  conflicts: readonly string[]
  downloadStatus: 'idle' | 'pending' | 'failed'
  readFiles: ReadFiles
  editTest: (testCode: string, edit: TestEdit) => void
  downloadWorkbook: () => Promise<void>
}

function useLeaveConfirmation(isEnabled: boolean): void {
  useLayoutEffect(() => {
    if (!isEnabled) return
    const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault()
    window.addEventListener('beforeunload', requestConfirmation)
    return () => window.removeEventListener('beforeunload', requestConfirmation)
  }, [isEnabled])
}

export function useGradebook(): GradebookController {
  const [{ gradebook, hasUnsavedChanges, conflicts }, dispatch] = useReducer(
    reduceGradebook,
    INITIAL_GRADEBOOK_STATE,
  )
  const [addedFiles, setAddedFiles] = useState<GradebookFiles[]>([])
  const [downloadStatus, setDownloadStatus] =
    useState<GradebookController['downloadStatus']>('idle')
  const tests = useMemo(() => gradeTests(gradebook), [gradebook])
  useLeaveConfirmation(hasUnsavedChanges && tests.length > 0)

  const readFiles: ReadFiles = async (files, onProgress) => {
    const content = await readGradebookFiles(files, onProgress)
    dispatch({ type: 'addFiles', ...content })
    setAddedFiles((previous) => [...previous, content])
  }

  async function downloadWorkbook(): Promise<void> {
    setDownloadStatus('pending')
    try {
      const { writeWorkbook } = await import('./workbook/write-workbook')
      const savedAt = Date.now()
      downloadFile(createWorkbookFileName(savedAt), await writeWorkbook(gradebook, savedAt))
      dispatch({ type: 'markDownloaded', gradebook, savedAt })
      setDownloadStatus('idle')
    } catch {
      setDownloadStatus('failed')
    }
  }

  return {
    tests,
    hasUnsavedChanges,
    addedFiles,
    conflicts,
    downloadStatus,
    readFiles,
    editTest: (testCode, edit) => dispatch({ ...edit, testCode }),
    downloadWorkbook,
  }
}
