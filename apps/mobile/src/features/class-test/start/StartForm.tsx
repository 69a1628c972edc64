import { MAX_STUDENT_NAME_LENGTH, type ClassTest } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { Notice } from '../../../components/Notice'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { ScrollScreen } from '../../../components/ScrollScreen'
import { VERBATIM_INPUT_PROPS } from '../../../components/TextField'
import { useIsLockActive } from '../../../hooks/use-is-lock-active'
import { useSendingAccount } from '../../submission/queries'
import { DeviationNote } from './DeviationNote'
import { LockCard } from './LockCard'
import { TestDetailsCard } from './TestDetailsCard'
import { useStartForm } from './use-start-form'

export function StartForm({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const isLockActive = useIsLockActive()
  const isAccountMissing = useSendingAccount().data === null
  const { control, isStarting, submitForm } = useStartForm(classTest)
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('classTest.title')} navigationIcon="close" />}
      footer={
        <Button
          label={t('classTest.start.action')}
          isDisabled={!isLockActive}
          isLoading={isStarting}
          onPress={submitForm}
        />
      }
    >
      <TestDetailsCard classTest={classTest} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="studentName"
        label={t('classTest.start.nameLabel')}
        placeholder={t('classTest.start.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        errorMessages={{
          empty: t('classTest.start.nameMissing'),
          tooLong: t('common.tooLong', { maxLength: MAX_STUDENT_NAME_LENGTH }),
        }}
      />
      {isLockActive !== undefined && <LockCard isLockActive={isLockActive} />}
      {isAccountMissing && (
        <Notice
          tone="primary"
          title={t('classTest.start.noAccountTitle')}
          message={t('classTest.start.noAccountMessage')}
        />
      )}
      <DeviationNote />
    </ScrollScreen>
  )
}
