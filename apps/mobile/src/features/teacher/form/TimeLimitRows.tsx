import { MAX_TIME_LIMIT_MIN, MIN_TIME_LIMIT_MIN } from '@tallyword/core'
import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { FormTextField } from '../../../components/FormTextField'
import { RowContent } from '../../../components/RowContent'
import { SwitchRow } from '../../../components/SwitchRow'
import { sizes, spacing } from '../../../theme'
import type { TestFormControl } from './use-test-form'

const DEFAULT_MINUTES_TEXT = '15'
const MINUTES_RANGE = { min: MIN_TIME_LIMIT_MIN, max: MAX_TIME_LIMIT_MIN }

export function TimeLimitRows({ control }: { control: TestFormControl }): JSX.Element {
  const { t } = useTranslation()
  const { value, onChange } = useController({ control, name: 'timeLimitMin' }).field
  const hasTimeLimit = value !== null
  return (
    <>
      <SwitchRow
        title={t('teacher.form.timeLimit')}
        description={t('teacher.form.timeLimitRange', MINUTES_RANGE)}
        value={hasTimeLimit}
        onChange={(isOn) => onChange(isOn ? DEFAULT_MINUTES_TEXT : null)}
      />
      {hasTimeLimit && (
        <RowContent
          title={t('teacher.form.minutes')}
          trailing={
            <FormTextField
              control={control}
              name="timeLimitMin"
              label={t('teacher.form.minutes')}
              isLabelHidden
              inputMode="numeric"
              returnKeyType="done"
              selectTextOnFocus
              errorMessages={{ invalid: t('teacher.form.minutesInvalid', MINUTES_RANGE) }}
              style={styles.input}
            />
          }
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  input: {
    alignSelf: 'flex-end',
    width: 88,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    textAlign: 'center',
  },
})
