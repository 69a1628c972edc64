import ExcelJS from 'exceljs'

import { readGradebookFiles } from '../src/features/gradebook/read-files'
import {
  INITIAL_GRADEBOOK_STATE,
  reduceGradebook,
} from '../src/features/gradebook/rules/gradebook-state'
import { writeWorkbook } from '../src/features/gradebook/workbook/write-workbook'
import { createEmlFile } from './emails'

export async function addFiles(files, state = INITIAL_GRADEBOOK_STATE) {
  return reduceGradebook(state, { type: 'addFiles', ...(await readGradebookFiles(files)) })
}

export async function addResults(results, state = INITIAL_GRADEBOOK_STATE) {
  return addFiles(await Promise.all(results.map((result) => createEmlFile(result))), state)
}

export function editRow(state, { testCode, attemptId }, fields) {
  return reduceGradebook(state, { type: 'editRow', testCode, rowId: attemptId, fields })
}

export async function openWorkbook({ gradebook }) {
  return new ExcelJS.Workbook().xlsx.load(await writeWorkbook(gradebook, 1000))
}
