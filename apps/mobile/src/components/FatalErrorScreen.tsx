import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '../theme'
import { Button } from './Button'
import { ScreenFooter } from './ScreenFooter'
import { ScreenFrame } from './ScreenFrame'
import { StatusMessage } from './StatusMessage'

interface FatalErrorScreenProps {
  title: string
  message: string
  onRetry: () => void
}

/** Needs neither the navigator nor the database. */
export function FatalErrorScreen({ title, message, onRetry }: FatalErrorScreenProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage icon={TriangleAlert} tone="error" title={title} message={message} />
      </ScrollView>
      <ScreenFooter>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </ScreenFooter>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.lg } })
