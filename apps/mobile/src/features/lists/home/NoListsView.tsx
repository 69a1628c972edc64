import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { StatusMessage } from '../../../components/StatusMessage'
import { ReceivedTestCards } from '../../class-test/ReceivedTestCards'
import { UnsentResultsBanner } from '../../submission/UnsentResultsBanner'
import { FlashcardIllustration } from './FlashcardIllustration'

export function NoListsView({ header }: { header: ReactNode }): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <Button
            icon={Plus}
            label={t('lists.newList')}
            onPress={() => router.navigate('/lists/new')}
          />
          <Button
            variant="tonal"
            label={t('lists.empty.addExamples')}
            onPress={() => router.navigate('/examples')}
          />
          <Button
            variant="text"
            label={t('lists.empty.import')}
            onPress={() => router.navigate('/import')}
          />
        </>
      }
    >
      <UnsentResultsBanner />
      <ReceivedTestCards />
      <StatusMessage
        illustration={<FlashcardIllustration />}
        title={t('lists.empty.title')}
        message={t('lists.empty.message')}
      />
    </ScrollScreen>
  )
}
