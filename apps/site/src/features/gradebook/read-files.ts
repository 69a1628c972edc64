import { checkFiles, type ProgressListener } from '../results/check-files'
import { UNREADABLE_MESSAGES } from '../results/labels'
import type { EmailSource, ReadableEmail } from '../results/types'
import type { GradebookTest } from './rules/types'
import type { WorkbookErrorCode } from './workbook/data-sheet'
import type { Omission } from './workbook/omissions'

const WORKBOOK_ERROR_MESSAGES: Record<WorkbookErrorCode, string> = {
  notGradebook:
    'It is not a gradebook from this page. Use the spreadsheet that you downloaded here.',
  unsupportedVersion: UNREADABLE_MESSAGES.unsupportedVersion,
  damagedWorkbook:
    'It is damaged or has a password. Save it as .xlsx with no password, or use an earlier copy.',
}

export interface GradebookFiles {
  workbookTests: GradebookTest[]
  emails: ReadableEmail[]
  skippedItems: (EmailSource & { message: string })[]
  omissions: Omission[]
}

function isWorkbook(file: File): boolean {
  return file.name.toLowerCase().endsWith('.xlsx')
}

export async function readGradebookFiles(
  files: readonly File[],
  onProgress?: ProgressListener,
): Promise<GradebookFiles> {
  const content: GradebookFiles = { workbookTests: [], emails: [], skippedItems: [], omissions: [] }

  for (const file of files.filter(isWorkbook)) {
    const { readWorkbook } = await import('./workbook/read-workbook')
    const workbook = await readWorkbook(file)
    if (typeof workbook === 'string') {
      content.skippedItems.push({ fileName: file.name, message: WORKBOOK_ERROR_MESSAGES[workbook] })
    } else {
      content.workbookTests.push(...workbook.gradebook)
      content.omissions.push(...workbook.omissions)
    }
  }

  const mailFiles = files.filter((file) => !isWorkbook(file))
  for (const email of await checkFiles(mailFiles, onProgress)) {
    if (email.verdict === 'unreadable') {
      content.skippedItems.push({ ...email, message: UNREADABLE_MESSAGES[email.reason] })
    } else {
      content.emails.push(email)
    }
  }
  return content
}
