import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Card } from '../../../components/Card'
import { RowContent } from '../../../components/RowContent'
import { useAnnouncement } from '../../../hooks/use-announcement'
import { useDependencies } from '../../../platform/dependencies'
import { spacing } from '../../../theme'
import { LockInstructions } from './LockInstructions'

export function LockCard({ isLockActive }: { isLockActive: boolean }): JSX.Element {
  const { t } = useTranslation()
  const { lockKind } = useDependencies().guidedMode
  const lockState = isLockActive ? 'active' : 'inactive'
  const title = t(`classTest.lock.${lockState}Title`)
  useAnnouncement(title)
  return (
    <Card style={styles.card}>
      <RowContent
        icon={isLockActive ? LockKeyhole : LockKeyholeOpen}
        tone={isLockActive ? 'success' : 'warning'}
        title={title}
        description={t(`classTest.lock.${lockKind}.${lockState}`)}
      />
      {!isLockActive && <LockInstructions />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs, gap: spacing.xs },
})
