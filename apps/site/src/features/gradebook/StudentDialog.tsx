import { MAX_STUDENT_NAME_LENGTH, studentNameSchema } from '@tallyword/core'
import { type ReactElement, useId, useState } from 'react'

import { Button } from '../../components/Button'
import { Dialog } from '../../components/Dialog'
import { ResultDetails } from '../results/ResultDetails'
import { RowWarnings } from './RowWarnings'
import type { TestEdit } from './rules/gradebook-state'
import type { GradedRow } from './rules/types'

interface StudentDialogProps {
  row: GradedRow
  onSubmit: (edit: TestEdit) => void
  onClose: () => void
}

export function StudentDialog({ row, onSubmit, onClose }: StudentDialogProps): ReactElement {
  const [nameText, setNameText] = useState(row.studentName)
  const [isRemoving, setIsRemoving] = useState(false)
  const errorId = useId()
  const studentName = studentNameSchema.safeParse(nameText).data

  function saveName(): void {
    if (studentName) onSubmit({ type: 'editRow', rowId: row.id, fields: { studentName } })
  }

  if (isRemoving) {
    return (
      <Dialog
        title="Remove this result?"
        onClose={onClose}
        actions={
          <>
            <Button variant="text" onClick={() => setIsRemoving(false)}>
              Keep it
            </Button>
            <Button tone="error" onClick={() => onSubmit({ type: 'removeRow', rowId: row.id })}>
              Remove
            </Button>
          </>
        }
      >
        <p>
          The row for <bdi>{row.studentName}</bdi> leaves the gradebook, with its override and note.
          Adding the e-mail again brings the result back.
        </p>
      </Dialog>
    )
  }

  return (
    <Dialog
      title={row.studentName}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" tone="error" onClick={() => setIsRemoving(true)}>
            Remove result
          </Button>
          <Button disabled={!studentName} onClick={saveName}>
            Save name
          </Button>
        </>
      }
    >
      <RowWarnings row={row} />
      <form className="stack-tight" action={saveName}>
        <label className="stack-tight">
          <span className="label">Name in the gradebook</span>
          <input
            dir="auto"
            spellCheck={false}
            aria-invalid={!studentName}
            aria-describedby={studentName ? undefined : errorId}
            value={nameText}
            onChange={(event) => setNameText(event.target.value)}
          />
        </label>
        {!studentName && (
          <p id={errorId} className="error-text" role="alert">
            Enter a name of 1 to {MAX_STUDENT_NAME_LENGTH} characters.
          </p>
        )}
      </form>
      {row.result && <ResultDetails result={row.result} />}
    </Dialog>
  )
}
