import type { ErrorBoundaryProps } from 'expo-router'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { FatalErrorScreen } from '../components/FatalErrorScreen'

export function RouteErrorBoundary({ retry }: ErrorBoundaryProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <FatalErrorScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      onRetry={() => void retry()}
    />
  )
}
