import {
  getLanguageName,
  MAX_ITEM_TEXT_LENGTH,
  normalizeStoredText,
  type LanguagePair,
} from '@tallyword/core'
import Languages from 'lucide-react-native/icons/languages'
import Mic from 'lucide-react-native/icons/mic'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '../../../components/Button'
import { FormTextField } from '../../../components/FormTextField'
import { Text } from '../../../components/Text'
import { VERBATIM_INPUT_PROPS } from '../../../components/TextField'
import { sizes, spacing, useColors } from '../../../theme'
import type { ItemForm } from './use-item-form'
import { useLookup } from './use-lookup'

// Sentences wrap, while Return still submits. React Native reads submitBehavior for that, and
// react-native-web reads blurOnSubmit.
const WORD_INPUT_PROPS = {
  ...VERBATIM_INPUT_PROPS,
  multiline: true,
  submitBehavior: 'submit',
  blurOnSubmit: true,
} as const

interface ItemFieldsProps {
  form: ItemForm['form']
  languagePair: LanguagePair
  autoFocus?: boolean
  onSubmit: () => void
}

export function ItemFields({
  form,
  languagePair,
  autoFocus,
  onSubmit,
}: ItemFieldsProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const openLookup = useLookup(languagePair)
  const tooLong = t('common.tooLong', { maxLength: MAX_ITEM_TEXT_LENGTH })

  async function lookUpPrompt(): Promise<void> {
    const isPromptValid = await form.trigger('prompt', { shouldFocus: true })
    if (isPromptValid) openLookup(normalizeStoredText(form.getValues('prompt')))
  }

  return (
    <>
      <FormTextField
        {...WORD_INPUT_PROPS}
        control={form.control}
        name="prompt"
        label={t('lists.itemEditor.promptLabel', {
          language: getLanguageName(languagePair.promptLang),
        })}
        errorMessages={{ empty: t('lists.itemEditor.promptEmpty'), tooLong }}
        autoFocus={autoFocus}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('answer')}
      />
      <FormTextField
        {...WORD_INPUT_PROPS}
        control={form.control}
        name="answer"
        label={t('lists.itemEditor.answerLabel', {
          language: getLanguageName(languagePair.answerLang),
        })}
        errorMessages={{ empty: t('lists.itemEditor.answerEmpty'), tooLong }}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <View style={styles.row}>
        <Mic color={colors.onSurfaceVariant} size={18} />
        <Text variant="caption" style={styles.hint}>
          {t('lists.itemEditor.dictationHint')}
        </Text>
        <Button
          variant="tonal"
          icon={Languages}
          label={t('lists.itemEditor.lookUp')}
          onPress={() => void lookUpPrompt()}
          style={styles.lookUpButton}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexGrow: 1, flexBasis: '40%' },
  lookUpButton: { minHeight: sizes.touchTarget },
})
