import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenHeader } from '../../components/ScreenHeader'

export function ImportHeader(): JSX.Element {
  const { t } = useTranslation()
  return <ScreenHeader title={t('import.title')} />
}
