import { MAX_LIST_ITEM_COUNT } from '@tallyword/core'
import Merge from 'lucide-react-native/icons/merge'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '../../../components/Notice'
import type { MergeStatus } from './use-merge-selection'

export function MergeStatusNotice({ status }: { status: MergeStatus }): JSX.Element | null {
  const { t } = useTranslation()
  switch (status.kind) {
    case 'counting':
      return null
    case 'tooFewLists':
      return <Notice tone="warning" title={t('lists.merge.tooFewLists')} />
    case 'tooManyItems':
      return (
        <Notice
          tone="warning"
          title={t('lists.merge.tooManyWords', { count: status.itemCount })}
          message={t('lists.merge.tooManyWordsAdvice', { maxItemCount: MAX_LIST_ITEM_COUNT })}
        />
      )
    case 'ready':
      return (
        <Notice
          tone="success"
          icon={Merge}
          title={t('lists.merge.resultCount', { count: status.itemCount })}
        />
      )
  }
}
