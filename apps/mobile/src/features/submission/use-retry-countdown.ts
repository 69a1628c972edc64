import { getRetryDelayMs, type DeliveryStatus } from '@tallyword/core'
import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from '../../platform/dependencies'

const SECOND_MS = 1000
const MINUTE_MS = 60_000

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, SECOND_MS)
  return () => clearInterval(interval)
}

/** Returns a text such as "Next try in 28 seconds", and renders again only when it changes. */
export function useRetryCountdown(status: DeliveryStatus): string {
  const { t } = useTranslation()
  const { clock } = useDependencies()

  const roundedDelayMs = useSyncExternalStore(subscribeToSeconds, () => {
    const delayMs = getRetryDelayMs(status, clock.getWallTimeMs()) ?? 0
    const unitMs = delayMs > MINUTE_MS ? MINUTE_MS : SECOND_MS
    return Math.ceil(delayMs / unitMs) * unitMs
  })

  return roundedDelayMs < MINUTE_MS
    ? t('submission.status.retryInSeconds', { count: roundedDelayMs / SECOND_MS })
    : t('submission.status.retryInMinutes', { count: roundedDelayMs / MINUTE_MS })
}
