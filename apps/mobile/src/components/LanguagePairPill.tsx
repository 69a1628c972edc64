import { getLanguageName, type LanguagePair } from '@tallyword/core'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { JSX } from 'react'

import { formatLanguagePair } from '../i18n/format'
import { useColors } from '../theme'
import { Pill } from './Pill'
import { Text } from './Text'

interface LanguagePairPillProps {
  languagePair: LanguagePair
  format?: 'code' | 'name'
}

export function LanguagePairPill({
  languagePair,
  format = 'code',
}: LanguagePairPillProps): JSX.Element {
  const colors = useColors()
  const formatLanguage = (languageCode: string): string =>
    format === 'code' ? languageCode.toUpperCase() : getLanguageName(languageCode)
  return (
    <Pill
      accessibilityLabel={formatLanguagePair(languagePair)}
      leading={
        <>
          <Text variant="captionStrong" color="onSurfaceVariant">
            {formatLanguage(languagePair.promptLang)}
          </Text>
          <ArrowRight color={colors.onSurfaceVariant} size={14} />
        </>
      }
      label={formatLanguage(languagePair.answerLang)}
    />
  )
}
