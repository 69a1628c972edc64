import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '../../components/QueryScreen'
import { ScrollScreen } from '../../components/ScrollScreen'
import { TabHeader } from '../../components/TabHeader'
import { useWordListSummaries } from '../lists/queries'
import { CreatedTestsSection } from './created-tests/CreatedTestsSection'
import { NewTestSection } from './form/NewTestSection'
import { SiteLinksSection } from './SiteLinksSection'

export function TeacherScreen(): JSX.Element {
  const { t } = useTranslation()
  const listsQuery = useWordListSummaries()
  const header = <TabHeader title={t('common.tabs.teacher')} />
  return (
    <QueryScreen query={listsQuery} header={header}>
      {(lists) => (
        <ScrollScreen header={header}>
          <NewTestSection lists={lists} />
          <CreatedTestsSection />
          <SiteLinksSection />
        </ScrollScreen>
      )}
    </QueryScreen>
  )
}
