import type { ImportInput } from '@tallyword/core'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import Globe from 'lucide-react-native/icons/globe'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '../../../components/Button'
import { Pill } from '../../../components/Pill'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { StatusMessage } from '../../../components/StatusMessage'
import { goBack } from '../../../navigation/go-back'
import { ImportHeader } from '../ImportHeader'
import type { Problem } from '../problems'
import { ProblemStep } from '../ProblemStep'
import { useDownload } from './use-download'

const TRANSIENT_PROBLEMS: Problem[] = ['offline', 'timeout', 'downloadFailed']

interface DownloadStepProps {
  url: string
  pasteAction: ButtonProps
  onDownloaded: (input: ImportInput) => void
}

export function DownloadStep({ url, pasteAction, onDownloaded }: DownloadStepProps): JSX.Element {
  const { t } = useTranslation()
  const { isPending, problem, startDownload, cancelDownload } = useDownload(url, onDownloaded)

  if (problem === 'webPage') return <ProblemStep problem={problem} action={pasteAction} />
  if (problem) {
    const retryAction = { label: t('common.tryAgain'), onPress: startDownload }
    const isTransient = TRANSIENT_PROBLEMS.includes(problem)
    return <ProblemStep problem={problem} action={isTransient ? retryAction : undefined} />
  }

  const footer = (
    <>
      <Button label={t('import.download.start')} isLoading={isPending} onPress={startDownload} />
      <Button
        variant="text"
        label={t('common.cancel')}
        onPress={isPending ? cancelDownload : goBack}
      />
    </>
  )
  return (
    <ScrollScreen header={<ImportHeader />} footer={footer}>
      <StatusMessage
        icon={CloudDownload}
        title={t(isPending ? 'import.download.pendingTitle' : 'import.download.title')}
        message={t('import.download.message')}
      >
        <Pill tone="primary" icon={Globe} label={new URL(url).host} />
      </StatusMessage>
    </ScrollScreen>
  )
}
