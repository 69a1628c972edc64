import type { Attempt } from '@tallyword/core'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'

import { RunProgress } from '../../../components/answering/RunProgress'
import { sizes, spacing, useLayout } from '../../../theme'
import type { AttemptStore } from '../attempt-store'
import { Countdown } from './Countdown'
import { FinishEarlyButton } from './FinishEarlyButton'

interface RunHeaderProps {
  store: AttemptStore
  attempt: Attempt
  onEnd: () => void
}

export function RunHeader({ store, attempt, onEnd }: RunHeaderProps): JSX.Element {
  const { columnPadding } = useLayout()
  const answerCount = attempt.givenAnswers.length
  const itemNumber = answerCount + 1
  const itemCount = attempt.itemOrder.length
  return (
    <View style={[styles.header, { paddingHorizontal: columnPadding }]}>
      {attempt.classTest.timeLimitMin !== null && <Countdown store={store} onTimeUp={onEnd} />}
      <View style={styles.progress}>
        <RunProgress progress={answerCount / itemCount} label={`${itemNumber}/${itemCount}`} />
      </View>
      {itemNumber < itemCount && <FinishEarlyButton store={store} onConfirm={onEnd} />}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1 },
})
