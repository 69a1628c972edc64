import { type ReactElement, useState } from 'react'

import { Button } from '../../components/Button'
import { ChipGroup } from '../../components/ChipGroup'
import { Dialog } from '../../components/Dialog'
import {
  createGradeScale,
  getGrade,
  getThresholdErrors,
  GRADE_SCALE_KINDS,
  GRADE_SCALE_NAMES,
  isGradeScaleValid,
} from './rules/grade-scale'
import type { TestEdit } from './rules/gradebook-state'
import type { GradedTest } from './rules/types'
import { ThresholdField } from './ThresholdField'

const SCALE_OPTIONS = GRADE_SCALE_KINDS.map((kind) => ({
  value: kind,
  label: GRADE_SCALE_NAMES[kind],
}))

interface GradeScaleDialogProps {
  test: GradedTest
  onSubmit: (edit: TestEdit) => void
  onClose: () => void
}

export function GradeScaleDialog({ test, onSubmit, onClose }: GradeScaleDialogProps): ReactElement {
  const [scale, setScale] = useState(test.scale)
  const errors = getThresholdErrors(scale)
  const grades = test.rows.flatMap(({ percentage }) =>
    percentage === null ? [] : getGrade(percentage, scale),
  )

  return (
    <Dialog
      title="Grade scale"
      onClose={onClose}
      actions={
        <Button
          disabled={!isGradeScaleValid(scale)}
          onClick={() => onSubmit({ type: 'setScale', scale })}
        >
          Use this scale
        </Button>
      }
    >
      <p className="muted">
        For this test only. A new test starts with the scale of your latest one.
      </p>
      <ChipGroup
        label="Scale"
        options={SCALE_OPTIONS}
        selectedValue={scale.kind}
        onSelect={(kind) =>
          setScale(kind === test.scale.kind ? test.scale : createGradeScale(kind))
        }
      />
      <ol key={scale.kind} className="unstyled-list stack-tight">
        {scale.steps.map((step, index) => (
          <ThresholdField
            key={step.grade}
            {...step}
            isWorstGrade={index === scale.steps.length - 1}
            resultCount={grades.filter((grade) => grade === step.grade).length}
            error={errors[index]}
            onChange={(minPercentage) =>
              setScale({ ...scale, steps: scale.steps.with(index, { ...step, minPercentage }) })
            }
          />
        ))}
      </ol>
    </Dialog>
  )
}
