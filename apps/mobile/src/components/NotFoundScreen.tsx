import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { ScreenHeader } from './ScreenHeader'
import { ScrollScreen } from './ScrollScreen'
import { StatusMessage } from './StatusMessage'

export function NotFoundScreen(): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <StatusMessage
        icon={SearchX}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </ScrollScreen>
  )
}
