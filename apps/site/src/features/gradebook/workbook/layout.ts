/** Names and headers are part of the workbook format: reading finds columns by their header. */

export const OVERVIEW_SHEET_NAME = 'Overview'
export const SCALES_SHEET_NAME = 'Grade scales'
export const DATA_SHEET_NAME = 'Tallyword data'

/** A test sheet's columns, followed by one for each item. */
export const TEST_COLUMNS = {
  studentName: { letter: 'A', header: 'Student', width: 26 },
  // Beside the name, so that any sort that moves the name also moves the id.
  id: { letter: 'B', header: 'Attempt ID', width: 34 },
  score: { letter: 'C', header: 'Score', width: 9.5 },
  itemCount: { letter: 'D', header: 'Out of', width: 10 },
  percentage: { letter: 'E', header: 'Percentage', width: 14 },
  grade: { letter: 'F', header: 'Grade', width: 11 },
  override: { letter: 'G', header: 'Override', width: 14 },
  finalGrade: { letter: 'H', header: 'Final grade', width: 16 },
  note: { letter: 'I', header: 'Note', width: 28 },
  startedAt: { letter: 'J', header: 'Started', width: 17 },
  deviations: { letter: 'K', header: 'Deviations', width: 38 },
  verdict: { letter: 'L', header: 'Check', width: 28 },
} as const

export const SCALE_COLUMNS = {
  testName: { letter: 'A', header: 'Test', width: 34 },
  testCode: { letter: 'B', header: 'Test code', width: 14 },
  grade: { letter: 'C', header: 'Grade', width: 10 },
  minPercentage: { letter: 'D', header: 'From', width: 10 },
} as const
