import { canHandOverResult } from '@tallyword/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Forward from 'lucide-react-native/icons/forward'
import Mail from 'lucide-react-native/icons/mail'
import MailCheck from 'lucide-react-native/icons/mail-check'
import Send from 'lucide-react-native/icons/send'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { StatusMessage } from '../../components/StatusMessage'
import { useAnnouncement } from '../../hooks/use-announcement'
import { spacing, useLayout } from '../../theme'
import type { QueueEntry } from './queue/result-queue'

const HEADLINE_STYLES = {
  sending: { icon: Send, tone: 'primary' },
  sent: { icon: MailCheck, tone: 'success' },
  offline: { icon: CloudOff, tone: 'warning' },
  retrying: { icon: Clock, tone: 'warning' },
  needsHandOver: { icon: Mail, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'error' },
  handedOver: { icon: Forward, tone: 'primary' },
} as const

function getHeadlineName(entry: QueueEntry): keyof typeof HEADLINE_STYLES {
  if (entry.state === 'finished') return 'sending'
  if (entry.state === 'sent') return 'sent'
  if (entry.handedOverAt !== null) return 'handedOver'
  if (entry.state === 'failed') return 'failed'
  if (canHandOverResult(entry)) return 'needsHandOver'
  return entry.errorCode === 'offline' ? 'offline' : 'retrying'
}

export function SubmissionHeadline({ entry }: { entry: QueueEntry }): JSX.Element {
  const { t } = useTranslation()
  const { isNarrow } = useLayout()
  const headlineName = getHeadlineName(entry)
  const title = t(`submission.headline.${headlineName}`)
  useAnnouncement(title)

  // On a small phone the icon would push the lock instruction below the buttons.
  if (isNarrow) return <StatusMessage title={title} message={entry.testName} />
  return (
    <View style={styles.headline}>
      <StatusMessage {...HEADLINE_STYLES[headlineName]} title={title} message={entry.testName} />
    </View>
  )
}

const styles = StyleSheet.create({ headline: { paddingHorizontal: spacing.xl } })
