import type { JSX } from 'react'

import { ClassTestStep } from './ClassTestStep'
import { DownloadStep } from './download/DownloadStep'
import { EncodingStep } from './EncodingStep'
import { NoWordsStep } from './NoWordsStep'
import { PreviewStep } from './preview/PreviewStep'
import { getParseProblem } from './problems'
import { ProblemStep } from './ProblemStep'
import type { InputReader, ParsedInput } from './use-import-flow'

interface ResultStepProps extends ParsedInput {
  onRead: (readInput: InputReader) => void
}

export function ResultStep({ input, result, onRead }: ResultStepProps): JSX.Element {
  if (result.kind === 'wordList') return <PreviewStep wordList={result} />
  if (result.kind === 'classTest') return <ClassTestStep classTest={result.classTest} />
  if (result.kind === 'remoteUrl') {
    return <DownloadStep url={result.url} onDownloaded={(file) => onRead(() => file)} />
  }
  if (result.code === 'unknownEncoding') {
    return (
      <EncodingStep
        samples={result.samples}
        onSelect={(encoding) => onRead(() => ({ ...input, encoding }))}
      />
    )
  }
  if (result.code === 'noWordsFound' && result.wordList) {
    return <NoWordsStep wordList={result.wordList} />
  }
  return <ProblemStep problem={getParseProblem(result)} />
}
