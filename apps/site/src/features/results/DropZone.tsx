import { CircleAlert, MailOpen } from 'lucide-react'
import { type ChangeEvent, type ReactElement, useRef, useState } from 'react'

import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { IconRow } from '../../components/IconRow'
import { ProgressBar } from '../../components/ProgressBar'
import { MAX_TOTAL_MEGABYTES } from './check-files'
import styles from './DropZone.module.css'
import { PasteDialog } from './PasteDialog'
import { useFileDrop } from './use-file-drop'
import { type ReadErrorCode, type ReadFiles, useFileReader } from './use-file-reader'

const ERROR_MESSAGES: Record<ReadErrorCode, string> = {
  tooLarge: `The limit is ${MAX_TOTAL_MEGABYTES} MB at a time. Export only the folder with the results, or add fewer files.`,
  insecureContext: 'E-mails can be checked only when this page’s address starts with https://.',
  busy: 'Other files were still being read. Add these again when that has finished.',
  failed: 'Part of this page did not load. Check your connection, then reload the page.',
}

interface DropZoneProps {
  title: string
  readFiles: ReadFiles
}

export function DropZone({ title, readFiles }: DropZoneProps): ReactElement {
  const { progress, errorCode, submitFiles } = useFileReader(readFiles)
  const isDragging = useFileDrop(submitFiles)
  const [isPasting, setIsPasting] = useState(false)
  const fileInputRef = useRef<HTMLInputElement>(null)

  function submitChosenFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    submitFiles(Array.from(target.files ?? []))
    // Otherwise choosing the same file again fires no change event.
    target.value = ''
  }

  function submitText(text: string): void {
    setIsPasting(false)
    submitFiles([new File([text.trimStart()], 'Pasted text')])
  }

  return (
    <>
      <div className={`card row space-between ${styles.dropZone}`} data-dragging={isDragging}>
        <div className={styles.status}>
          <IconRow icon={MailOpen}>
            <strong>{progress === null ? title : 'Reading your files…'}</strong>
            {progress === null ? (
              <p className="caption">Nothing is uploaded. Everything stays in this browser.</p>
            ) : (
              <ProgressBar role="progressbar" label="Reading your files" fraction={progress} />
            )}
          </IconRow>
        </div>
        <Button variant="text" onClick={() => setIsPasting(true)}>
          Paste
        </Button>
        <Button variant="tonal" onClick={() => fileInputRef.current?.click()}>
          Choose files
        </Button>
        <input ref={fileInputRef} type="file" multiple hidden onChange={submitChosenFiles} />
      </div>
      {errorCode && (
        <Banner tone="error" icon={CircleAlert} title="These files were not read">
          {ERROR_MESSAGES[errorCode]}
        </Banner>
      )}
      {isPasting && <PasteDialog onSubmit={submitText} onClose={() => setIsPasting(false)} />}
    </>
  )
}
