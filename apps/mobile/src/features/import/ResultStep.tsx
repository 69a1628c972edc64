import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ClassTestStep } from './ClassTestStep'
import { DownloadStep } from './download/DownloadStep'
import { EncodingStep } from './EncodingStep'
import { NoWordsStep } from './NoWordsStep'
import { PreviewStep } from './preview/PreviewStep'
import { getParseProblem } from './problems'
import { ProblemStep } from './ProblemStep'
import { readClipboard } from './read-input'
import type { InputReader, ParsedInput } from './use-import-flow'

interface ResultStepProps extends ParsedInput {
  onRead: (readInput: InputReader) => void
}

export function ResultStep({ input, result, onRead }: ResultStepProps): JSX.Element {
  const { t } = useTranslation()
  const pasteAction = { label: t('import.start.paste.title'), onPress: () => onRead(readClipboard) }

  if (result.kind === 'wordList') return <PreviewStep wordList={result} />
  if (result.kind === 'classTest') return <ClassTestStep classTest={result.classTest} />
  if (result.kind === 'remoteUrl') {
    return (
      <DownloadStep
        url={result.url}
        pasteAction={pasteAction}
        onDownloaded={(file) => onRead(() => file)}
      />
    )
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
  const action = result.code === 'unsupportedFileType' ? pasteAction : undefined
  return <ProblemStep problem={getParseProblem(result)} action={action} />
}
