import type { UseQueryResult } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { NotFoundScreen } from './NotFoundScreen'
import { ScreenHeader } from './ScreenHeader'
import { ScrollScreen } from './ScrollScreen'
import { Spinner } from './Spinner'
import { StatusMessage } from './StatusMessage'

interface QueryScreenProps<Data> {
  /** Null data means that the record does not exist. */
  query: UseQueryResult<Data | null>
  /** The header of the loading and error states. */
  header?: ReactNode
  children: (data: Data) => JSX.Element
}

/** Renders the loading, error and not-found states of `query`, and otherwise `children`. */
export function QueryScreen<Data>({
  query,
  header = <ScreenHeader />,
  children,
}: QueryScreenProps<Data>): JSX.Element {
  const { t } = useTranslation()
  if (query.data === null) return <NotFoundScreen />
  if (query.data !== undefined) return children(query.data)
  if (query.isError) {
    return (
      <ScrollScreen
        header={header}
        footer={<Button label={t('common.tryAgain')} onPress={() => void query.refetch()} />}
      >
        <StatusMessage
          icon={CircleAlert}
          tone="error"
          title={t('common.loadError.title')}
          message={t('common.loadError.message')}
        />
      </ScrollScreen>
    )
  }
  return (
    <ScrollScreen header={header}>
      <Spinner />
    </ScrollScreen>
  )
}
