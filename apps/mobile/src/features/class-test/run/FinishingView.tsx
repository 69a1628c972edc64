import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { FatalErrorScreen } from '../../../components/FatalErrorScreen'
import { ScreenFrame } from '../../../components/ScreenFrame'
import { Spinner } from '../../../components/Spinner'
import type { AttemptStore } from '../attempt-store'
import { useFinishAttempt } from '../queries'

/** Finishes the attempt on mount. It has no input, so a failed write gives no extra time. */
export function FinishingView({ store }: { store: AttemptStore }): JSX.Element {
  const { t } = useTranslation()
  const { mutate: finishAttempt, isError } = useFinishAttempt(store)
  useEffect(() => finishAttempt(), [finishAttempt])

  if (isError) {
    return (
      <FatalErrorScreen
        title={t('common.saveError')}
        message={t('classTest.run.finishErrorMessage')}
        onRetry={finishAttempt}
      />
    )
  }
  return (
    <ScreenFrame>
      <Spinner />
    </ScreenFrame>
  )
}
