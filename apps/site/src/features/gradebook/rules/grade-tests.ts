import type { TestResult } from '@tallyword/core'

import { getGrade, type GradeScale } from './grade-scale'
import { compareByStudentName, getStudentKey } from './student-name'
import type {
  Gradebook,
  GradebookRow,
  GradebookTest,
  GradedRow,
  GradedTest,
  RowFlag,
} from './types'

/** Sorts a missing result last. */
function compareByStartTime(first?: TestResult | null, second?: TestResult | null): number {
  return (first?.startedAt ?? Number.MAX_VALUE) - (second?.startedAt ?? Number.MAX_VALUE)
}

function findMostCommonChecksums(results: TestResult[]): string[] {
  const counts = new Map<string, number>()
  for (const { testChecksum } of results) {
    counts.set(testChecksum, (counts.get(testChecksum) ?? 0) + 1)
  }
  const maxCount = Math.max(...counts.values())
  return [...counts.keys()].filter((checksum) => counts.get(checksum) === maxCount)
}

function gradeRow(row: GradebookRow, scale: GradeScale): Omit<GradedRow, 'flags'> {
  // Multiplying first keeps a whole percentage exact: 57 / 100 * 100 is below 57.
  const percentage = row.result && (row.result.score * 100) / row.result.answers.length
  const grade = percentage === null ? '' : getGrade(percentage, scale)
  return { ...row, percentage, grade, finalGrade: row.override.trim() || grade }
}

function gradeTest(test: GradebookTest): GradedTest {
  const rowsByStartTime = test.rows.toSorted((first, second) =>
    compareByStartTime(first.result, second.result),
  )
  const results = rowsByStartTime.flatMap((row) => row.result ?? [])
  const [referenceChecksum, ...tiedChecksums] = findMostCommonChecksums(results)
  const referenceResult = results.find((result) => result.testChecksum === referenceChecksum)
  const seenStudentKeys = new Set<string>()

  function getFlags({ result, studentName }: GradebookRow): RowFlag[] {
    if (!result) return []
    const flags: RowFlag[] = []
    const studentKey = getStudentKey(studentName)
    if (seenStudentKeys.has(studentKey)) flags.push('repeatAttempt')
    seenStudentKeys.add(studentKey)
    // With a tie, no checksum is known to be the teacher's, so every row is flagged.
    if (result.testChecksum !== referenceChecksum || tiedChecksums.length > 0) {
      flags.push('differentChecksum')
    }
    return flags
  }

  return {
    ...test,
    name: referenceResult?.testName ?? `Test ${test.testCode}`,
    referenceResult,
    rows: rowsByStartTime
      .map((row) => ({ ...gradeRow(row, test.scale), flags: getFlags(row) }))
      .sort(compareByStudentName),
  }
}

/**
 * Returns the tests from earliest to latest, each with its rows by student name and start time.
 * Tests that share a name get their test code appended.
 */
export function gradeTests(gradebook: Gradebook): GradedTest[] {
  const tests = gradebook.map(gradeTest)
  return tests
    .map((test) => {
      const isNameShared = tests.some((other) => other !== test && other.name === test.name)
      return isNameShared ? { ...test, name: `${test.name} (${test.testCode})` } : test
    })
    .sort((first, second) => compareByStartTime(first.referenceResult, second.referenceResult))
}
