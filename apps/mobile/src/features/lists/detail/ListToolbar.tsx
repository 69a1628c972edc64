import { reverseLanguagePair } from '@tallyword/core'
import { reverseWordList, type WordListSummary } from '@tallyword/database'
import { router } from 'expo-router'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { formatLanguagePair } from '../../../i18n/format'
import { useToast } from '../../../providers/ToastProvider'
import { ExportSheet } from '../../export/ExportSheet'
import { useWordListMutation } from '../queries'
import { ToolbarButton } from './ToolbarButton'

interface ListToolbarProps {
  list: WordListSummary
  onDelete: () => void
}

export function ListToolbar({ list, onDelete }: ListToolbarProps): JSX.Element {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const reversal = useWordListMutation(reverseWordList)
  const [visibleOverlay, setVisibleOverlay] = useState<'export' | 'delete' | null>(null)

  function reverseList(): void {
    const message = t('lists.detail.reversed', {
      languagePair: formatLanguagePair(reverseLanguagePair(list)),
    })
    reversal.mutate(list.id, { onSuccess: () => showToast({ message }) })
  }

  function confirmDeletion(): void {
    setVisibleOverlay(null)
    onDelete()
  }

  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon={ArrowLeftRight}
        label={t('lists.detail.reverse')}
        onPress={reverseList}
      />
      <ToolbarButton
        icon={Pencil}
        label={t('lists.detail.edit')}
        onPress={() => router.navigate(`/lists/${list.id}/edit`)}
      />
      <ToolbarButton
        icon={Share}
        label={t('lists.detail.export')}
        onPress={() => setVisibleOverlay('export')}
      />
      <ToolbarButton
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setVisibleOverlay('delete')}
      />
      <ExportSheet
        listId={list.id}
        isVisible={visibleOverlay === 'export'}
        onDismiss={() => setVisibleOverlay(null)}
      />
      <ConfirmDialog
        isVisible={visibleOverlay === 'delete'}
        title={t('lists.detail.deleteTitle', { title: list.title })}
        message={t('lists.detail.deleteMessage', { count: list.itemCount })}
        confirmLabel={t('lists.detail.deleteConfirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setVisibleOverlay(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', flexWrap: 'wrap' } })
