import { describeDeviations, type ResultAnswer, type TestResult } from '@tallyword/core'
import type { Workbook } from 'exceljs'

import { VERDICT_LABELS } from '../../results/labels'
import { FLAG_LABELS } from '../labels'
import type { GradedRow, GradedTest } from '../rules/types'
import { TEST_COLUMNS } from './layout'
import { CELL_STYLES } from './styles'
import type { PositionedTest } from './position-tests'
import {
  addTableSheet,
  convertGrade,
  createFormula,
  enableSorting,
  FIRST_DATA_ROW_NUMBER,
  type StyledCell,
} from './write-cells'
import { formatGradeLookup } from './write-scales-sheet'

type ColumnKey = keyof typeof TEST_COLUMNS

const ANSWER_COLUMN_WIDTH = 18

export function getAnswerHeaders({ rows, referenceResult }: GradedTest): string[] {
  const columnCount = Math.max(0, ...rows.map((row) => row.result?.answers.length ?? 0))
  return Array.from({ length: columnCount }, (_, index) => {
    const answer = referenceResult?.answers[index]
    return answer
      ? `${index + 1}. ${answer.prompt} → ${answer.expectedAnswer}`
      : `Word ${index + 1}`
  })
}

/** A cell has no time zone, and exceljs writes a date's UTC fields. */
function getLocalStartDate(result: TestResult): Date {
  return new Date(result.startedAt + result.utcOffsetMin * 60_000)
}

function createVerdictCell({ verdict, flags }: GradedRow): StyledCell {
  const value = [VERDICT_LABELS[verdict], ...flags.map((flag) => FLAG_LABELS[flag])].join('; ')
  if (verdict !== 'unchanged') return { value, style: CELL_STYLES.error }
  return { value, style: flags.length > 0 ? CELL_STYLES.warning : CELL_STYLES.text }
}

function createDeviationsCell(result: TestResult | null): StyledCell {
  const deviations = result ? describeDeviations(result) : []
  return {
    value: deviations.map(({ time, description }) => `${time} ${description}`).join('\n'),
    style: deviations.length > 0 ? CELL_STYLES.warning : CELL_STYLES.text,
  }
}

function createAnswerCell(answer: ResultAnswer, columnPrompt: string | undefined): StyledCell {
  // A result of a different test file can have another item than the column's header names.
  const prefix = answer.prompt === columnPrompt ? '' : `${answer.prompt} → `
  return {
    value: prefix + answer.givenAnswer,
    style: answer.isCorrect ? CELL_STYLES.text : CELL_STYLES.wrongAnswer,
  }
}

/** Returns the text cells that end a row: Deviations, Check, and one for each answer. */
export function createReportCells({ referenceResult }: GradedTest, row: GradedRow): StyledCell[] {
  const answerCells = (row.result?.answers ?? []).map((answer, index) =>
    createAnswerCell(answer, referenceResult?.answers[index]?.prompt),
  )
  return [createDeviationsCell(row.result), createVerdictCell(row), ...answerCells]
}

function createRowCells(test: PositionedTest, row: GradedRow, rowNumber: number): StyledCell[] {
  const { result } = row
  const getAddress = (key: ColumnKey): string => `${TEST_COLUMNS[key].letter}${rowNumber}`
  const override = getAddress('override')
  const percentageFormula = `${getAddress('score')}/${getAddress('itemCount')}`
  const gradeFormula = formatGradeLookup(test, getAddress('percentage'))
  // The override cell holds text, so a single digit is converted as in convertGrade.
  const overrideFormula = `IF(LEN(${override})=1,IFERROR(VALUE(${override}),${override}),${override})`
  const finalGradeFormula = `IF(TRIM(${override})="",${result ? getAddress('grade') : '""'},${overrideFormula})`

  const cells: Record<Exclude<ColumnKey, 'deviations' | 'verdict'>, StyledCell> = {
    studentName: { value: row.studentName, style: CELL_STYLES.text },
    id: { value: row.id, style: CELL_STYLES.number },
    score: { value: result?.score, style: CELL_STYLES.number },
    itemCount: { value: result?.answers.length, style: CELL_STYLES.number },
    percentage: {
      value: result && createFormula(percentageFormula, result.score / result.answers.length),
      style: CELL_STYLES.percentage,
    },
    grade: {
      value: result && createFormula(gradeFormula, convertGrade(row.grade)),
      style: CELL_STYLES.number,
    },
    override: { value: convertGrade(row.override.trim()), style: CELL_STYLES.override },
    finalGrade: {
      value: createFormula(finalGradeFormula, convertGrade(row.finalGrade)),
      style: CELL_STYLES.finalGrade,
    },
    note: { value: row.note, style: CELL_STYLES.text },
    startedAt: { value: result && getLocalStartDate(result), style: CELL_STYLES.dateTime },
  }
  return [...Object.values(cells), ...createReportCells(test, row)]
}

export function addTestSheet(workbook: Workbook, test: PositionedTest): void {
  const answerColumns = getAnswerHeaders(test).map((header) => ({
    header,
    width: ANSWER_COLUMN_WIDTH,
  }))
  const sheet = addTableSheet(workbook, {
    name: test.sheetName,
    columns: [...Object.values(TEST_COLUMNS), ...answerColumns],
    rows: test.rows.map((row, index) => createRowCells(test, row, FIRST_DATA_ROW_NUMBER + index)),
  })
  sheet.getColumn(TEST_COLUMNS.id.letter).hidden = true
  enableSorting(sheet)
}
