import { router } from 'expo-router'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../../../components/Button'
import { ButtonRow } from '../../../components/ButtonRow'
import { Card } from '../../../components/Card'
import { StatusMessage } from '../../../components/StatusMessage'
import { spacing } from '../../../theme'

export function NoListsCard(): JSX.Element {
  const { t } = useTranslation()
  return (
    <Card style={styles.card}>
      <StatusMessage
        icon={GraduationCap}
        title={t('teacher.noLists.title')}
        message={t('teacher.noLists.message')}
      />
      <ButtonRow>
        <Button
          variant="tonal"
          label={t('teacher.noLists.import')}
          onPress={() => router.navigate('/import')}
        />
        <Button
          icon={Plus}
          label={t('lists.newList')}
          onPress={() => router.navigate('/lists/new')}
        />
      </ButtonRow>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } })
