import { compareByStudentName, getStudentKey } from './student-name'
import type { GradedRow, GradedTest } from './types'

interface OverviewStudent {
  studentName: string
  rowsByTestCode: Map<string, GradedRow>
}

/** Returns each student's earliest scored row of each test, or else their first unscored row. */
export function createOverview(tests: readonly GradedTest[]): OverviewStudent[] {
  const students = new Map<string, OverviewStudent>()
  for (const { testCode, rows } of tests) {
    for (const row of rows.filter(({ flags }) => !flags.includes('repeatAttempt'))) {
      const studentKey = getStudentKey(row.studentName)
      const student: OverviewStudent = students.get(studentKey) ?? {
        studentName: row.studentName,
        rowsByTestCode: new Map(),
      }
      students.set(studentKey, student)
      if (row.result || !student.rowsByTestCode.has(testCode)) {
        student.rowsByTestCode.set(testCode, row)
      }
    }
  }
  return [...students.values()].sort(compareByStudentName)
}
