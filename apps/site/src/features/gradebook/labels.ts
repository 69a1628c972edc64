import type { RowFlag } from './rules/types'

export const FLAG_LABELS: Record<RowFlag, string> = {
  repeatAttempt: 'Repeat attempt',
  differentChecksum: 'Different test file',
}
