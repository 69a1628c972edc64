import type { PracticeMode } from '@tallyword/core'
import { useLocalSearchParams } from 'expo-router'
import type { JSX } from 'react'

import { QueryScreen } from '../../components/QueryScreen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { NoWordsView } from './NoWordsView'
import { useListSnapshot } from './queries'
import { RunView } from './RunView'

export function RunLoader({ mode }: { mode: PracticeMode }): JSX.Element {
  const { listId } = useLocalSearchParams<{ listId: string }>()
  const listQuery = useListSnapshot(listId)
  return (
    <QueryScreen query={listQuery} header={<ScreenHeader navigationIcon="close" />}>
      {({ list, items }) =>
        items.length === 0 ? (
          <NoWordsView list={list} />
        ) : (
          <RunView mode={mode} list={list} items={items} />
        )
      }
    </QueryScreen>
  )
}
