import { FileExclamationPoint, MailWarning } from 'lucide-react'
import type { ReactElement } from 'react'

import { Banner } from '../../components/Banner'
import { formatCount } from '../../format-count'
import styles from './AddedFilesReport.module.css'
import type { GradebookFiles } from './read-files'

function summarizeFiles({ workbookTests, emails }: GradebookFiles): string {
  const changedCount = emails.filter((email) => email.verdict !== 'unchanged').length
  return [
    workbookTests.length > 0 &&
      `Read ${formatCount(workbookTests.length, 'test')} from your gradebook.`,
    emails.length > 0 &&
      `Read ${formatCount(emails.length, 'result e-mail')}, ${changedCount || 'none'} changed.`,
  ]
    .filter(Boolean)
    .join(' ')
}

interface AddedFilesReportProps {
  addedFiles: GradebookFiles[]
  conflicts: readonly string[]
}

export function AddedFilesReport({ addedFiles, conflicts }: AddedFilesReportProps): ReactElement {
  const latestFiles = addedFiles.at(-1)
  const summary = latestFiles && summarizeFiles(latestFiles)
  const skippedItems = latestFiles?.skippedItems ?? []
  // Omissions apply to the next download, so adding more e-mails does not clear them.
  const omissions = [...new Set(addedFiles.flatMap((files) => files.omissions).concat(conflicts))]

  return (
    <>
      <p className={summary ? 'caption' : 'visually-hidden'} role="status">
        {summary}
      </p>
      {skippedItems.length > 0 && (
        <Banner
          tone="warning"
          icon={MailWarning}
          title={`${formatCount(skippedItems.length, 'item')} not added`}
        >
          <ul className={`unstyled-list ${styles.list}`} tabIndex={0}>
            {skippedItems.map(({ subject, fileName, message }, index) => (
              <li key={index}>
                <strong>{subject ? `${subject} (${fileName})` : fileName}:</strong> {message}
              </li>
            ))}
          </ul>
        </Banner>
      )}
      {omissions.length > 0 && (
        <Banner tone="warning" icon={FileExclamationPoint} title="Not carried over">
          These stay in your old file, but will not be in the new one:
          <ul className={styles.list} tabIndex={0}>
            {omissions.map((omission) => (
              <li key={omission}>{omission}</li>
            ))}
          </ul>
        </Banner>
      )}
    </>
  )
}
