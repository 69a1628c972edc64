import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '../../../components/QueryScreen'
import { TabHeader } from '../../../components/TabHeader'
import { useWordListSummaries } from '../queries'
import { ListOverview } from './ListOverview'
import { NoListsView } from './NoListsView'

export function ListsScreen(): JSX.Element {
  const { t } = useTranslation()
  const listsQuery = useWordListSummaries()
  const header = <TabHeader title={t('common.tabs.lists')} />
  return (
    <QueryScreen query={listsQuery} header={header}>
      {(lists) =>
        lists.length === 0 ? (
          <NoListsView header={header} />
        ) : (
          <ListOverview header={header} lists={lists} />
        )
      }
    </QueryScreen>
  )
}
