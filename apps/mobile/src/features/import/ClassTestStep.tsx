import type { ClassTest } from '@tallyword/core'
import { Redirect } from 'expo-router'
import { useCallback, useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveClassTest } from '../class-test/queries'
import { LoadingStep } from './LoadingStep'
import { ProblemStep } from './ProblemStep'

/** Stores the test and opens its start screen. There is no preview, which would show the answers. */
export function ClassTestStep({ classTest }: { classTest: ClassTest }): JSX.Element {
  const { t } = useTranslation()
  const { mutate, isError, isSuccess } = useSaveClassTest()
  const saveTest = useCallback(() => mutate({ classTest, origin: 'received' }), [mutate, classTest])
  useEffect(saveTest, [saveTest])

  if (isSuccess) return <Redirect href={`/class-test/${classTest.id}`} />
  if (!isError) return <LoadingStep />
  return (
    <ProblemStep
      problem="classTestNotSaved"
      action={{ label: t('common.tryAgain'), onPress: saveTest }}
    />
  )
}
