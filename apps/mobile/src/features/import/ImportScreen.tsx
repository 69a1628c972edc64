import { useState, type JSX } from 'react'

import { getInputProblem } from './problems'
import { LoadingStep } from './LoadingStep'
import { ProblemStep } from './ProblemStep'
import { ResultStep } from './ResultStep'
import { SourceStep } from './SourceStep'
import { useImportFlow } from './use-import-flow'

export function ImportScreen(): JSX.Element {
  const { data, error, isPending, mutate, submittedAt } = useImportFlow()
  const [typedText, setTypedText] = useState('')

  if (isPending) return <LoadingStep />
  if (error) return <ProblemStep problem={getInputProblem(error, 'unreadableFile')} />
  if (data) return <ResultStep key={submittedAt} {...data} onRead={mutate} />
  return <SourceStep typedText={typedText} onChangeTypedText={setTypedText} onRead={mutate} />
}
