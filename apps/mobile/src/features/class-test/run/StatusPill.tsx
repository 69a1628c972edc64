import CircleAlert from 'lucide-react-native/icons/circle-alert'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Pill } from '../../../components/Pill'
import type { RunStatus } from './use-attempt-monitor'

const STATUS_APPEARANCES = {
  locked: { tone: 'neutral', icon: LockKeyhole },
  unlocked: { tone: 'warning', icon: LockKeyholeOpen },
  unsaved: { tone: 'error', icon: CircleAlert },
} as const

export function StatusPill({ status }: { status: RunStatus }): JSX.Element {
  const { t } = useTranslation()
  return <Pill {...STATUS_APPEARANCES[status]} label={t(`classTest.run.status.${status}`)} />
}
