import { getRemainingMs } from '@tallyword/core'
import Timer from 'lucide-react-native/icons/timer'
import { useEffect, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Pill } from '../../../components/Pill'
import { useAnnouncement } from '../../../hooks/use-announcement'
import type { AttemptStore } from '../attempt-store'

// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 250
const MINUTE_SEC = 60

function getRemainingSec(store: AttemptStore): number {
  return Math.ceil(getRemainingMs(store.getAttempt()) / 1000)
}

function formatCountdown(remainingSec: number): string {
  const seconds = String(remainingSec % MINUTE_SEC).padStart(2, '0')
  return `${Math.floor(remainingSec / MINUTE_SEC)}:${seconds}`
}

interface CountdownProps {
  store: AttemptStore
  onTimeUp: () => void
}

/** Owns the remaining time, so a tick renders nothing else. */
export function Countdown({ store, onTimeUp }: CountdownProps): JSX.Element {
  const { t } = useTranslation()
  const [remainingSec, setRemainingSec] = useState(() => getRemainingSec(store))
  const isLastMinute = remainingSec < MINUTE_SEC
  useAnnouncement(isLastMinute ? t('classTest.run.lastMinute') : undefined)

  useEffect(() => {
    const intervalId = setInterval(() => {
      const nextRemainingSec = getRemainingSec(store)
      if (nextRemainingSec === 0) onTimeUp()
      else setRemainingSec(nextRemainingSec)
    }, TICK_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [store, onTimeUp])

  const time = formatCountdown(remainingSec)
  return (
    <Pill
      tone={isLastMinute ? 'warning' : 'primary'}
      icon={Timer}
      label={time}
      accessibilityLabel={t('classTest.run.timeLeft', { time })}
    />
  )
}
