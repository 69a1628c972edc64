import type { EncodingSample } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { ActionRow } from '../../components/ActionRow'
import { Button } from '../../components/Button'
import { RowGroup } from '../../components/RowGroup'
import { ScrollScreen } from '../../components/ScrollScreen'
import { Text } from '../../components/Text'
import { ImportHeader } from './ImportHeader'

const INITIAL_SAMPLE_COUNT = 4

interface EncodingStepProps {
  samples: EncodingSample[]
  onSelect: (encoding: string) => void
}

export function EncodingStep({ samples, onSelect }: EncodingStepProps): JSX.Element {
  const { t } = useTranslation()
  const [visibleCount, setVisibleCount] = useState(INITIAL_SAMPLE_COUNT)

  return (
    <ScrollScreen header={<ImportHeader />}>
      <Text role="heading" variant="title">
        {t('import.encoding.title')}
      </Text>
      <Text color="onSurfaceVariant">{t('import.encoding.message')}</Text>
      <RowGroup>
        {samples.slice(0, visibleCount).map(({ encoding, text }) => (
          <ActionRow
            key={encoding}
            title={text}
            description={t(`import.encoding.names.${encoding}`)}
            onPress={() => onSelect(encoding)}
          />
        ))}
        {samples.length > visibleCount && (
          <Button
            variant="text"
            label={t('import.showMore')}
            onPress={() => setVisibleCount(samples.length)}
          />
        )}
      </RowGroup>
    </ScrollScreen>
  )
}
