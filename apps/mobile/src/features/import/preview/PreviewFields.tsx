import { MAX_TITLE_LENGTH } from '@tallyword/core'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { FormTextField } from '../../../components/FormTextField'
import { LanguagePairField } from '../../../components/LanguagePairField'
import { Text } from '../../../components/Text'
import { sizes, spacing } from '../../../theme'
import { AdjustButton } from './AdjustButton'
import { PreviewNotices } from './PreviewNotices'
import type { ImportForm } from './use-import-form'
import type { Preview } from './use-preview'

interface PreviewFieldsProps {
  preview: Preview
  control: ImportForm['control']
}

export function PreviewFields({ preview, control }: PreviewFieldsProps): JSX.Element {
  const { t } = useTranslation()

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="title"
        label={t('lists.listEditor.titleLabel')}
        placeholder={t('lists.listEditor.titlePlaceholder')}
        returnKeyType="done"
        errorMessages={{
          empty: t('lists.listEditor.titleEmpty'),
          tooLong: t('common.tooLong', { maxLength: MAX_TITLE_LENGTH }),
        }}
      />
      <LanguagePairField
        value={preview.languagePair}
        onChange={preview.setLanguagePair}
        swapAction={{ label: t('import.preview.swapSides'), onPress: preview.toggleSides }}
      />
      {!preview.hasOwnLanguages && (
        <Text variant="caption">{t('import.preview.languageHint')}</Text>
      )}
      <PreviewNotices wordList={preview} />
      <View style={styles.countRow}>
        <Text role="heading" variant="heading">
          {t('common.wordCount', { count: preview.items.length })}
        </Text>
        <AdjustButton preview={preview} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.xs },
  countRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
})
