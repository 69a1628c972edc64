import { reverseLanguagePair, type LanguagePair } from '@tallyword/core'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme'
import { IconButton } from './IconButton'
import { LanguageField } from './LanguageField'

interface LanguagePairFieldProps {
  value: LanguagePair
  onChange: (languagePair: LanguagePair) => void
  /** Replaces the middle button's default action, which swaps only the two languages. */
  swapAction?: { label: string; onPress: () => void }
}

export function LanguagePairField({
  value,
  onChange,
  swapAction,
}: LanguagePairFieldProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      <LanguageField
        label={t('common.languages.prompt')}
        languageCode={value.promptLang}
        onChange={(promptLang) => onChange({ ...value, promptLang })}
      />
      <View style={styles.swapButton}>
        <IconButton
          tone="primary"
          icon={ArrowLeftRight}
          label={t('common.languages.swap')}
          onPress={() => onChange(reverseLanguagePair(value))}
          {...swapAction}
        />
      </View>
      <LanguageField
        label={t('common.languages.answer')}
        languageCode={value.answerLang}
        onChange={(answerLang) => onChange({ ...value, answerLang })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  swapButton: { margin: spacing.xs },
})
