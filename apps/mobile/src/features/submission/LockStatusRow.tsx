import Lock from 'lucide-react-native/icons/lock-keyhole'
import LockOpen from 'lucide-react-native/icons/lock-keyhole-open'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { RowContent } from '../../components/RowContent'
import { useIsLockActive } from '../../hooks/use-is-lock-active'
import { useDependencies } from '../../platform/dependencies'

export function LockStatusRow({
  isFirstSendPending,
}: {
  isFirstSendPending: boolean
}): JSX.Element {
  const { t } = useTranslation('translation', { keyPrefix: 'submission.lock' })
  const { guidedMode } = useDependencies()
  const isLockActive = useIsLockActive()

  if (isLockActive === false) {
    return (
      <RowContent
        icon={LockOpen}
        tone="success"
        title={t('off.title')}
        description={t('off.description')}
      />
    )
  }
  if (isFirstSendPending) {
    return <RowContent icon={Lock} title={t('keep.title')} description={t('keep.description')} />
  }
  return <RowContent icon={LockOpen} title={t('end')} description={t(guidedMode.lockKind)} />
}
