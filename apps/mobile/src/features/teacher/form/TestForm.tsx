import { MAX_EMAIL_ADDRESS_LENGTH, MAX_TEST_NAME_LENGTH, type WordList } from '@tallyword/core'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { RowGroup } from '../../../components/RowGroup'
import { SwitchRow } from '../../../components/SwitchRow'
import { Text } from '../../../components/Text'
import { MarkingRow } from './MarkingRow'
import { TimeLimitRows } from './TimeLimitRows'
import { useTestForm } from './use-test-form'

interface TestFormProps {
  list: WordList
  initialTeacherEmail: string
}

export function TestForm({ list, initialTeacherEmail }: TestFormProps): JSX.Element {
  const { t } = useTranslation()
  const form = useTestForm(list, initialTeacherEmail)
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('teacher.form.nameLabel')}
        placeholder={t('teacher.form.namePlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={form.focusEmailField}
        errorMessages={{
          empty: t('teacher.form.nameEmpty'),
          tooLong: t('common.tooLong', { maxLength: MAX_TEST_NAME_LENGTH }),
        }}
      />
      <FormTextField
        control={form.control}
        name="teacherEmail"
        label={t('teacher.form.emailLabel')}
        placeholder={t('teacher.form.emailPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="done"
        errorMessages={{
          empty: t('teacher.form.emailEmpty'),
          invalid: t('teacher.form.emailInvalid'),
          tooLong: t('common.tooLong', { maxLength: MAX_EMAIL_ADDRESS_LENGTH }),
        }}
      />
      <RowGroup>
        <TimeLimitRows control={form.control} />
        <Controller
          control={form.control}
          name="shuffle"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              title={t('teacher.form.shuffle')}
              description={t('teacher.form.shuffleDescription')}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <MarkingRow value={form.matchingOptions} onChange={form.setMatchingOptions} />
      </RowGroup>
      <Button
        icon={LockKeyhole}
        label={t('teacher.form.create')}
        isLoading={form.isCreating}
        onPress={form.submitForm}
      />
      <Text variant="caption" isCentered>
        {t('teacher.form.sendingHint')}
      </Text>
    </>
  )
}
