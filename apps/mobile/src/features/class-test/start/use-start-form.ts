import { zodResolver } from '@hookform/resolvers/zod'
import { studentNameSchema, type ClassTest } from '@tallyword/core'
import { useForm, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useToast } from '../../../providers/ToastProvider'
import { useStartAttempt } from '../queries'

const startFormSchema = z.object({ studentName: studentNameSchema })

interface StartFormControls {
  control: Control<z.infer<typeof startFormSchema>>
  isStarting: boolean
  /** RootNavigator shows the run as soon as the attempt is stored. */
  submitForm: () => void
}

export function useStartForm(classTest: ClassTest): StartFormControls {
  const { t } = useTranslation()
  const { showToast, hideToast } = useToast()
  const { mutate: startAttempt, isPending } = useStartAttempt()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(startFormSchema),
    defaultValues: { studentName: '' },
  })

  const submitForm = handleSubmit(({ studentName }) => {
    hideToast()
    startAttempt(
      { classTest, studentName },
      {
        onSuccess: (status) => {
          if (status === 'lockInactive') showToast({ message: t('classTest.start.lockInactive') })
        },
      },
    )
  })

  return { control, isStarting: isPending, submitForm: () => void submitForm() }
}
