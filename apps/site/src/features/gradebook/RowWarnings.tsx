import { ShieldAlert, TriangleAlert } from 'lucide-react'
import type { ReactElement } from 'react'

import { Banner } from '../../components/Banner'
import { VERDICT_LABELS } from '../results/labels'
import { FLAG_LABELS } from './labels'
import type { GradedRow } from './rules/types'

const EXPLANATIONS = {
  changed:
    'The e-mail was edited after the test. The score here is the real one. Use Check a result to see the edits.',
  foreignBlock:
    'The encoded part belongs to another student or test, so this row has no score. Use Check a result to see whose it is.',
  damagedBlock:
    'The real score is unknown. Ask for the result to be sent again from the app, or give a grade under Override.',
  repeatAttempt:
    'This name has an earlier result, which the overview uses. If these are two students, change one of the names.',
  differentChecksum:
    'Results with this test code come from different test files. Compare the words below with the test you sent.',
}

export function RowWarnings({ row: { verdict, flags } }: { row: GradedRow }): ReactElement {
  return (
    <>
      {verdict !== 'unchanged' && (
        <Banner tone="error" icon={ShieldAlert} title={VERDICT_LABELS[verdict]}>
          {EXPLANATIONS[verdict]}
        </Banner>
      )}
      {flags.map((flag) => (
        <Banner key={flag} tone="warning" icon={TriangleAlert} title={FLAG_LABELS[flag]}>
          {EXPLANATIONS[flag]}
        </Banner>
      ))}
    </>
  )
}
