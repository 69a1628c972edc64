import type { WordList } from '@tallyword/core'
import { router } from 'expo-router'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../components/Button'
import { ScreenHeader } from '../../components/ScreenHeader'
import { ScrollScreen } from '../../components/ScrollScreen'
import { StatusMessage } from '../../components/StatusMessage'

export function NoWordsView({ list }: { list: WordList }): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen
      header={<ScreenHeader navigationIcon="close" />}
      footer={
        <Button
          label={t('lists.addWord')}
          onPress={() => router.replace(`/lists/${list.id}/items/new`)}
        />
      }
    >
      <StatusMessage
        icon={PencilLine}
        title={t('practice.empty.title')}
        message={t('practice.empty.message', { title: list.title })}
      />
    </ScrollScreen>
  )
}
