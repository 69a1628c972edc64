import { type ReactElement, useState } from 'react'

import { ChipGroup } from '../../components/ChipGroup'
import { OverviewTable } from './OverviewTable'
import type { TestEdit } from './rules/gradebook-state'
import type { GradedTest } from './rules/types'
import { TestSheet } from './TestSheet'

interface GradebookSheetsProps {
  tests: readonly GradedTest[]
  /** Defaults to the latest test. */
  initialTestCode?: string
  onEdit: (testCode: string, edit: TestEdit) => void
}

export function GradebookSheets({
  tests,
  initialTestCode,
  onEdit,
}: GradebookSheetsProps): ReactElement {
  const [testCode, setTestCode] = useState(initialTestCode ?? tests.at(-1)?.testCode ?? null)
  const selectedTest = tests.find((test) => test.testCode === testCode)
  return (
    <>
      <ChipGroup
        label="Sheet"
        options={[
          { value: null, label: 'Overview' },
          ...tests.map((test) => ({ value: test.testCode, label: test.name })).reverse(),
        ]}
        selectedValue={selectedTest ? testCode : null}
        onSelect={setTestCode}
      />
      {selectedTest ? (
        <TestSheet
          key={testCode}
          test={selectedTest}
          onEdit={(edit) => onEdit(selectedTest.testCode, edit)}
        />
      ) : (
        <OverviewTable tests={tests} />
      )}
    </>
  )
}
