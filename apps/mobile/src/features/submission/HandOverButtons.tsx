import Lock from 'lucide-react-native/icons/lock-keyhole'
import Mail from 'lucide-react-native/icons/mail'
import Share from 'lucide-react-native/icons/share'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { useIsLockActive } from '../../hooks/use-is-lock-active'
import { useRecordHandOver } from './queries'
import type { QueueEntry } from './queue/result-queue'
import { useHandOver } from './use-hand-over'

interface HandOverButtonsProps {
  entry: QueueEntry
  variant: 'primary' | 'tonal'
}

export function HandOverButtons({ entry, variant }: HandOverButtonsProps): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.handOver' })
  const isLockActive = useIsLockActive()
  const [isConfirming, setIsConfirming] = useState(false)
  const { hasMailAccount, openMailApp, shareResultFile } = useHandOver(entry, () =>
    setIsConfirming(true),
  )
  const { mutate: recordHandOver } = useRecordHandOver()

  function confirmHandOver(): void {
    setIsConfirming(false)
    recordHandOver(entry)
  }

  // No other app can open under the lock.
  if (isLockActive) {
    return <Button isDisabled icon={Lock} label={t('endLockFirst')} onPress={shareResultFile} />
  }
  return (
    <>
      <ButtonRow>
        {hasMailAccount && (
          <Button variant={variant} icon={Mail} label={t('mail')} onPress={openMailApp} />
        )}
        <Button
          variant={hasMailAccount ? 'tonal' : variant}
          icon={Share}
          label={t('share')}
          onPress={shareResultFile}
        />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('title')}
        message={t('message', { address: entry.teacherEmail })}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={confirmHandOver}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
