import { SlidersHorizontal } from 'lucide-react'
import { type ReactElement, useState } from 'react'

import { Button } from '../../components/Button'
import { formatCount } from '../../format-count'
import { GradeScaleDialog } from './GradeScaleDialog'
import { MissedWords } from './MissedWords'
import { ResultTable } from './ResultTable'
import { GRADE_SCALE_NAMES } from './rules/grade-scale'
import type { TestEdit } from './rules/gradebook-state'
import type { GradedTest } from './rules/types'
import { StudentDialog } from './StudentDialog'

interface TestSheetProps {
  test: GradedTest
  onEdit: (edit: TestEdit) => void
}

export function TestSheet({ test, onEdit }: TestSheetProps): ReactElement {
  const [isEditingScale, setIsEditingScale] = useState(false)
  const [openRowId, setOpenRowId] = useState<string | null>(null)
  const openRow = test.rows.find((row) => row.id === openRowId)

  function closeDialog(): void {
    setIsEditingScale(false)
    setOpenRowId(null)
  }

  function submitDialog(edit: TestEdit): void {
    onEdit(edit)
    closeDialog()
  }

  return (
    <>
      <div className="row space-between">
        <div>
          <h2>
            <bdi>{test.name}</bdi>
          </h2>
          <p className="caption">
            Code {test.testCode} · {formatCount(test.rows.length, 'result')}
          </p>
        </div>
        <Button variant="tonal" icon={SlidersHorizontal} onClick={() => setIsEditingScale(true)}>
          Grades: {GRADE_SCALE_NAMES[test.scale.kind]}
        </Button>
      </div>
      <ResultTable
        rows={test.rows}
        onOpenRow={setOpenRowId}
        onEditRow={(rowId, fields) => onEdit({ type: 'editRow', rowId, fields })}
      />
      <MissedWords test={test} />
      {isEditingScale && (
        <GradeScaleDialog test={test} onSubmit={submitDialog} onClose={closeDialog} />
      )}
      {openRow && <StudentDialog row={openRow} onSubmit={submitDialog} onClose={closeDialog} />}
    </>
  )
}
