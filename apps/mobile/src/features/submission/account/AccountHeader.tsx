import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../../../components/IconButton'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { useOpenSitePage } from '../../../hooks/use-open-site-page'

export function AccountHeader(): JSX.Element {
  const { t } = useTranslation()
  const openSitePage = useOpenSitePage()

  return (
    <ScreenHeader
      title={t('submission.account.title')}
      action={
        <IconButton
          icon={LifeBuoy}
          label={t('submission.account.help')}
          onPress={() => openSitePage('sendingAccountHelp')}
        />
      }
    />
  )
}
