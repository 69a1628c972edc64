import { getOwnResult } from '../../results/own-result'
import type { ReadableEmail } from '../../results/types'
import { createGradeScale } from './grade-scale'
import { gradeTests } from './grade-tests'
import type { Gradebook, GradebookRow, GradebookTest, Revision } from './types'

function mergeByKey<Value>(
  values: readonly Value[],
  getKey: (value: Value) => string,
  merge: (current: Value, incoming: Value) => Value,
): Value[] {
  const valuesByKey = new Map<string, Value>()
  for (const incoming of values) {
    const current = valuesByKey.get(getKey(incoming))
    valuesByKey.set(getKey(incoming), current ? merge(current, incoming) : incoming)
  }
  return [...valuesByKey.values()]
}

/** An edited value wins, so that a workbook rebuilt from the e-mails alone erases nothing. */
function selectRevision<Value extends Revision>(current: Value, incoming: Value): Value {
  if (incoming.savedAt === 0) return current
  if (current.isEdited !== incoming.isEdited) return current.isEdited ? current : incoming
  // On equal times `incoming` is the downloaded workbook, possibly edited in a spreadsheet.
  return incoming.savedAt >= current.savedAt ? incoming : current
}

function mergeRows(current: GradebookRow, incoming: GradebookRow): GradebookRow {
  // One changed copy flags the attempt, whichever copy was added first.
  const verdict = current.verdict === 'unchanged' ? incoming.verdict : current.verdict
  return { ...selectRevision(current, incoming), verdict }
}

/** Joins the tests that share a test code, and within each the rows that share an id. */
export function mergeTests(tests: readonly GradebookTest[]): Gradebook {
  return mergeByKey(
    tests,
    (test) => test.testCode,
    (current, incoming) => ({
      ...selectRevision(current, incoming),
      rows: current.rows.concat(incoming.rows),
    }),
  ).map((test) => ({ ...test, rows: mergeByKey(test.rows, (row) => row.id, mergeRows) }))
}

/** Describes each override or note of `tests` that `mergedTests` has replaced. */
export function describeConflicts(tests: Gradebook, mergedTests: Gradebook): string[] {
  const mergedRows = new Map(mergedTests.flatMap((test) => test.rows.map((row) => [row.id, row])))
  return tests
    .flatMap((test) => test.rows)
    .flatMap((row) =>
      (['override', 'note'] as const)
        .filter(
          (field) => row[field] && row[field].trim() !== mergedRows.get(row.id)?.[field].trim(),
        )
        .map((field) => `The earlier ${field} “${row[field]}” for ${row.studentName}`),
    )
}

function createRow(email: ReadableEmail): GradebookRow {
  const result = getOwnResult(email)
  return {
    id: result?.attemptId ?? email.fingerprint,
    verdict: email.verdict,
    result,
    studentName: email.studentName,
    override: '',
    note: '',
    savedAt: 0,
    isEdited: false,
  }
}

/** A test that is new to `gradebook` starts with the scale of its latest test. */
export function addEmails(gradebook: Gradebook, emails: readonly ReadableEmail[]): Gradebook {
  const latestTest = gradeTests(gradebook).findLast((test) => test.referenceResult)
  const scale = latestTest?.scale ?? createGradeScale('sixBest')
  return mergeTests([
    ...gradebook,
    ...emails.map((email) => ({
      testCode: email.testCode,
      scale,
      rows: [createRow(email)],
      savedAt: 0,
      isEdited: latestTest?.isEdited ?? false,
    })),
  ])
}

export function markSaved(gradebook: Gradebook, savedAt: number): Gradebook {
  return gradebook.map((test) => ({
    ...test,
    savedAt,
    rows: test.rows.map((row) => ({ ...row, savedAt })),
  }))
}
