import { isLinkSendable } from '@tallyword/core'
import FileLock from 'lucide-react-native/icons/file-lock'
import Link from 'lucide-react-native/icons/link'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'
import { Spinner } from '../../../components/Spinner'
import { useShareSheet } from '../../../hooks/use-share-sheet'
import { useShareableTest } from '../queries'
import { LoadErrorRow } from './LoadErrorRow'
import { TestDetails } from './TestDetails'

interface ShareTestOptionsProps {
  classTestId: string
  onSelect: () => void
}

export function ShareTestOptions({ classTestId, onSelect }: ShareTestOptionsProps): JSX.Element {
  const { t } = useTranslation()
  const { shareFile, shareText } = useShareSheet()
  const { data, isPending, refetch } = useShareableTest(classTestId)

  if (isPending) return <Spinner />
  if (!data) return <LoadErrorRow onRetry={() => void refetch()} />

  const isLinkTooLong = !isLinkSendable(data.link)
  return (
    <>
      <TestDetails classTest={data.classTest} />
      <ActionRow
        icon={FileLock}
        title={t('teacher.createdTests.shareFile')}
        description={t('teacher.createdTests.shareFileDescription')}
        onPress={() => {
          onSelect()
          shareFile(data.file)
        }}
      />
      <ActionRow
        icon={Link}
        tone="success"
        title={t('teacher.createdTests.shareLink')}
        description={t(
          isLinkTooLong ? 'export.link.tooLong' : 'teacher.createdTests.shareLinkDescription',
        )}
        isDisabled={isLinkTooLong}
        onPress={() => {
          onSelect()
          shareText(data.link)
        }}
      />
    </>
  )
}
