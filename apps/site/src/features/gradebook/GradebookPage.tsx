import { CircleAlert, Download, FileSpreadsheet, Mails, PencilLine } from 'lucide-react'
import type { ReactElement } from 'react'

import { Banner } from '../../components/Banner'
import { Button } from '../../components/Button'
import { InfoCards } from '../../components/InfoCards'
import { PageHeading } from '../../components/PageHeading'
import { AcceptedFormats } from '../results/AcceptedFormats'
import { DropZone } from '../results/DropZone'
import { AddedFilesReport } from './AddedFilesReport'
import { GradebookSheets } from './GradebookSheets'
import { useGradebook } from './use-gradebook'

const STEPS = [
  {
    icon: Mails,
    title: '1. Add the e-mails',
    text: 'Drop a whole class at once. Every result is checked for changes and graded.',
  },
  {
    icon: PencilLine,
    title: '2. Adjust the grades',
    text: 'Choose a grade scale, override a grade, and see which words were hardest.',
  },
  {
    icon: FileSpreadsheet,
    title: '3. Keep the spreadsheet',
    text: 'Next time, drop it here with the new e-mails. Each test gets its own sheet.',
  },
]

export function GradebookPage(): ReactElement {
  const {
    tests,
    hasUnsavedChanges,
    addedFiles,
    conflicts,
    downloadStatus,
    readFiles,
    editTest,
    downloadWorkbook,
  } = useGradebook()
  const isEmpty = tests.length === 0
  const isDownloading = downloadStatus === 'pending'
  const saveStatus = hasUnsavedChanges
    ? 'Download the spreadsheet to keep your changes.'
    : 'Your spreadsheet has everything shown here.'

  return (
    <>
      <PageHeading
        title="Gradebook"
        description={
          isEmpty ? 'Turn a class’s result e-mails into a graded spreadsheet.' : saveStatus
        }
        action={
          !isEmpty && (
            <Button
              icon={Download}
              disabled={isDownloading}
              onClick={() => void downloadWorkbook()}
            >
              {isDownloading ? 'Making spreadsheet…' : 'Download spreadsheet'}
            </Button>
          )
        }
      />
      {downloadStatus === 'failed' && (
        <Banner tone="error" icon={CircleAlert} title="Could not make the spreadsheet">
          Your work is still on this page. Check your connection and try again.
        </Banner>
      )}
      <DropZone title="Drop result e-mails, and your gradebook" readFiles={readFiles} />
      <AddedFilesReport addedFiles={addedFiles} conflicts={conflicts} />
      {isEmpty ? (
        <>
          <AcceptedFormats currentPage="gradebook" />
          <InfoCards title="How it works" cards={STEPS} />
        </>
      ) : (
        <GradebookSheets
          key={addedFiles.length}
          tests={tests}
          initialTestCode={
            addedFiles.at(-1)?.emails.findLast((email) => email.verdict === 'unchanged')?.testCode
          }
          onEdit={editTest}
        />
      )}
    </>
  )
}
