import { MAX_IMPORT_ITEM_COUNT, MAX_INPUT_BYTE_COUNT } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '../../components/Button'
import { ScrollScreen } from '../../components/ScrollScreen'
import { StatusMessage } from '../../components/StatusMessage'
import { useAnnouncement } from '../../hooks/use-announcement'
import { goBack } from '../../navigation/go-back'
import { ImportHeader } from './ImportHeader'
import { PROBLEM_ICONS } from './problem-icons'
import type { Problem } from './problems'

const LIMITS = { maxMegabytes: MAX_INPUT_BYTE_COUNT / 2 ** 20, maxItemCount: MAX_IMPORT_ITEM_COUNT }

interface ProblemStepProps {
  problem: Problem
  action?: ButtonProps
}

export function ProblemStep({ problem, action }: ProblemStepProps): JSX.Element {
  const { t } = useTranslation()
  const title = t(`import.problems.${problem}.title`)
  useAnnouncement(title)

  const footer = (
    <>
      {action && <Button {...action} />}
      <Button
        variant={action ? 'text' : 'primary'}
        label={t('import.startOver')}
        onPress={goBack}
      />
    </>
  )
  return (
    <ScrollScreen header={<ImportHeader />} footer={footer}>
      <StatusMessage
        {...PROBLEM_ICONS[problem]}
        title={title}
        message={t(`import.problems.${problem}.message`, LIMITS)}
      />
    </ScrollScreen>
  )
}
