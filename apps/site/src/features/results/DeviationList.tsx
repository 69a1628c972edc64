import { describeDeviations, type DeviationKind, type TestResult } from '@tallyword/core'
import { Lock, LockOpen, LogIn, LogOut, type LucideIcon, TimerOff } from 'lucide-react'
import type { ReactElement } from 'react'

import { IconRow } from '../../components/IconRow'

const DEVIATION_ICONS: Record<DeviationKind, LucideIcon> = {
  appLeft: LogOut,
  resumed: LogIn,
  lockOff: LockOpen,
  timeUp: TimerOff,
}

export function DeviationList({ result }: { result: TestResult }): ReactElement {
  if (result.deviations.length === 0) {
    return (
      <div className="card">
        <IconRow icon={Lock} tone="success">
          <strong>None</strong>
          <p className="caption">The student stayed in the app with the lock on.</p>
        </IconRow>
      </div>
    )
  }
  return (
    <ol className="unstyled-list card divided">
      {describeDeviations(result).map(({ kind, time, description }, index) => (
        <li key={index}>
          <IconRow icon={DEVIATION_ICONS[kind]} tone={kind === 'resumed' ? 'primary' : 'warning'}>
            <strong>{description}</strong>
            <p className="caption">{time}</p>
          </IconRow>
        </li>
      ))}
    </ol>
  )
}
