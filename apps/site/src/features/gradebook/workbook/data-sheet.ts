import { testResultSchema } from '@tallyword/core'
import { Buffer } from 'buffer'
import type { Workbook } from 'exceljs'
import { z } from 'zod'

import { VERDICTS } from '../../results/types'
import { gradeScaleSchema } from '../rules/grade-scale'
import { DATA_SHEET_NAME } from './layout'

const FORMAT_NAME = 'tallyword-gradebook'
const FORMAT_VERSION = 1
// A cell holds at most 32,767 characters.
const CHUNK_LENGTH = 30_000

const revisionFields = { savedAt: z.number(), isEdited: z.boolean().default(true) }

const snapshotSchema = z.array(
  z.object({
    testCode: z.string(),
    sheetName: z.string(),
    ...revisionFields,
    scale: gradeScaleSchema,
    rows: z.array(
      z.object({
        id: z.string(),
        ...revisionFields,
        verdict: z.enum(VERDICTS),
        result: testResultSchema.nullable(),
        studentName: z.string(),
        override: z.string(),
        note: z.string(),
      }),
    ),
  }),
)

/** The gradebook as it was downloaded, before any edit in a spreadsheet program. */
export type Snapshot = z.infer<typeof snapshotSchema>

export type WorkbookErrorCode = 'notGradebook' | 'unsupportedVersion' | 'damagedWorkbook'

/** Stores `snapshot` as base64 JSON, which no spreadsheet program reformats on saving. */
export function addDataSheet(workbook: Workbook, snapshot: Snapshot): void {
  const sheet = workbook.addWorksheet(DATA_SHEET_NAME, { state: 'veryHidden' })
  sheet.addRow([FORMAT_NAME, FORMAT_VERSION])
  const base64 = Buffer.from(JSON.stringify(snapshotSchema.parse(snapshot))).toString('base64')
  for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
    sheet.addRow([base64.slice(offset, offset + CHUNK_LENGTH)])
  }
}

/** Throws if the sheet has the supported version but invalid content. */
export function readDataSheet(workbook: Workbook): Snapshot | WorkbookErrorCode {
  const sheet = workbook.getWorksheet(DATA_SHEET_NAME)
  if (sheet?.getCell('A1').text !== FORMAT_NAME) return 'notGradebook'
  if (sheet.getCell('B1').value !== FORMAT_VERSION) return 'unsupportedVersion'
  const chunks = sheet.getRows(2, sheet.rowCount - 1)?.map((row) => row.getCell(1).text) ?? []
  const json = new TextDecoder().decode(Buffer.from(chunks.join(''), 'base64'))
  return snapshotSchema.parse(JSON.parse(json))
}
