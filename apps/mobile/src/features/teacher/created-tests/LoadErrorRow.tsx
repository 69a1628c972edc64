import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../../components/ActionRow'

export function LoadErrorRow({ onRetry }: { onRetry: () => void }): JSX.Element {
  const { t } = useTranslation()
  return (
    <ActionRow
      icon={CircleAlert}
      tone="error"
      title={t('common.loadError.title')}
      description={t('common.tryAgain')}
      trailingIcon={RotateCw}
      onPress={onRetry}
    />
  )
}
