import type { ReadableEmail } from '../../results/types'
import type { GradeScale } from './grade-scale'
import { addEmails, describeConflicts, markSaved, mergeTests } from './merge'
import type { Gradebook, GradebookTest, TeacherFields } from './types'

export type TestEdit =
  | { type: 'editRow'; rowId: string; fields: Partial<TeacherFields> }
  | { type: 'removeRow'; rowId: string }
  | { type: 'setScale'; scale: GradeScale }

type GradebookEdit = TestEdit & { testCode: string }

type GradebookAction =
  | GradebookEdit
  | { type: 'addFiles'; workbookTests: Gradebook; emails: readonly ReadableEmail[] }
  | { type: 'markDownloaded'; gradebook: Gradebook; savedAt: number }

interface GradebookState {
  gradebook: Gradebook
  /** Applied again after a workbook is added, so that it cannot overwrite them. */
  unsavedEdits: readonly GradebookEdit[]
  hasUnsavedChanges: boolean
  /** Overrides and notes that gave way to another copy of their row, in the teacher's words. */
  conflicts: readonly string[]
}

export const INITIAL_GRADEBOOK_STATE: GradebookState = {
  gradebook: [],
  unsavedEdits: [],
  hasUnsavedChanges: false,
  conflicts: [],
}

function editTest(test: GradebookTest, edit: TestEdit): GradebookTest {
  switch (edit.type) {
    case 'editRow':
      return {
        ...test,
        rows: test.rows.map((row) =>
          row.id === edit.rowId ? { ...row, ...edit.fields, isEdited: true } : row,
        ),
      }
    case 'removeRow':
      return { ...test, rows: test.rows.filter((row) => row.id !== edit.rowId) }
    case 'setScale':
      return { ...test, scale: edit.scale, isEdited: true }
  }
}

function applyEdit(gradebook: Gradebook, edit: GradebookEdit): Gradebook {
  return gradebook
    .map((test) => (test.testCode === edit.testCode ? editTest(test, edit) : test))
    .filter((test) => test.rows.length > 0)
}

function isFromSeveralWorkbooks(gradebook: Gradebook): boolean {
  return new Set(gradebook.flatMap((test) => test.rows.map((row) => row.savedAt))).size > 1
}

export function reduceGradebook(state: GradebookState, action: GradebookAction): GradebookState {
  switch (action.type) {
    case 'addFiles': {
      const tests = [...state.gradebook, ...action.workbookTests]
      const mergedTests = state.unsavedEdits.reduce(applyEdit, mergeTests(tests))
      const gradebook = addEmails(mergedTests, action.emails)
      const hasNewContent = action.emails.length > 0 || isFromSeveralWorkbooks(gradebook)
      return {
        ...state,
        gradebook,
        hasUnsavedChanges: state.hasUnsavedChanges || hasNewContent,
        conflicts: [...state.conflicts, ...describeConflicts(tests, mergedTests)],
      }
    }
    case 'markDownloaded':
      // A change made while the workbook was being written is not in the download.
      if (action.gradebook !== state.gradebook) return state
      return { ...INITIAL_GRADEBOOK_STATE, gradebook: markSaved(state.gradebook, action.savedAt) }
    default:
      return {
        ...state,
        gradebook: applyEdit(state.gradebook, action),
        // A removal is not applied again, so adding the row's file brings the row back.
        unsavedEdits:
          action.type === 'removeRow' ? state.unsavedEdits : [...state.unsavedEdits, action],
        hasUnsavedChanges: true,
      }
  }
}
