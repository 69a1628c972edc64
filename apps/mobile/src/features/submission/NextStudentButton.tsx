import { deleteWordList } from '@tallyword/database'
import { router } from 'expo-router'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { useWordListMutation } from '../lists/queries'
import type { QueueEntry } from './queue/result-queue'

export function NextStudentButton({ entry }: { entry: QueueEntry }): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.nextStudent' })
  const [isConfirming, setIsConfirming] = useState(false)
  const { mutate: deleteMistakeList } = useWordListMutation(deleteWordList)
  const { classTestId, mistakeListId } = entry

  function openClassTestStart(): void {
    router.replace(`/class-test/${classTestId}`)
  }

  if (mistakeListId === null) {
    return <Button variant="text" label={t('action')} onPress={openClassTestStart} />
  }
  return (
    <>
      <Button variant="text" label={t('action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        onConfirm={() => {
          setIsConfirming(false)
          deleteMistakeList(mistakeListId, { onSuccess: openClassTestStart })
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
