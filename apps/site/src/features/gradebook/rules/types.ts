import type { TestResult } from '@tallyword/core'

import type { Verdict } from '../../results/types'
import type { GradeScale } from './grade-scale'

/** The fields of a row that the teacher can edit, on the page or in the spreadsheet. */
export interface TeacherFields {
  studentName: string
  override: string
  note: string
}

export interface Revision {
  /** When the workbook that holds this value was written, or 0 if none holds it. */
  savedAt: number
  /** Whether the teacher has ever changed the row's fields, or the test's scale. */
  isEdited: boolean
}

export interface GradebookRow extends TeacherFields, Revision {
  /** The attempt's id, or for an unscored row the fingerprint of its e-mail. */
  id: string
  verdict: Verdict
  /** Null for an unscored row. */
  result: TestResult | null
}

export interface GradebookTest extends Revision {
  testCode: string
  scale: GradeScale
  rows: GradebookRow[]
}

export type Gradebook = readonly GradebookTest[]

export type RowFlag = 'repeatAttempt' | 'differentChecksum'

export interface GradedRow extends GradebookRow {
  /** Unrounded, or null for an unscored row. */
  percentage: number | null
  /** Empty for an unscored row. */
  grade: string
  finalGrade: string
  flags: RowFlag[]
}

export interface GradedTest extends GradebookTest {
  name: string
  /** The earliest result with the most common test checksum. */
  referenceResult: TestResult | undefined
  rows: GradedRow[]
}
