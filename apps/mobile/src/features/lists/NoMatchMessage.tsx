import SearchX from 'lucide-react-native/icons/search-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { StatusMessage } from '../../components/StatusMessage'
import { spacing } from '../../theme'

export function NoMatchMessage(): JSX.Element {
  const { t } = useTranslation()
  return (
    <View style={styles.container}>
      <StatusMessage
        icon={SearchX}
        title={t('lists.noMatch.title')}
        message={t('lists.noMatch.message')}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.lg } })
