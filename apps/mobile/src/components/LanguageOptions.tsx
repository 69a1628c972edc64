import { foldForSearch, LANGUAGES } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme'
import { ChoiceRow } from './ChoiceRow'
import { SearchField } from './SearchField'
import { Text } from './Text'

interface LanguageOptionsProps {
  selectedCode: string
  onSelect: (languageCode: string) => void
}

export function LanguageOptions({ selectedCode, onSelect }: LanguageOptionsProps): JSX.Element {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState('')
  const foldedSearchText = foldForSearch(searchText.trim())
  const languages = LANGUAGES.filter(({ englishName, nativeName }) =>
    foldForSearch(`${englishName} ${nativeName}`).includes(foldedSearchText),
  )
  return (
    <>
      <View style={styles.block}>
        <SearchField
          label={t('common.languages.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {languages.map(({ code, englishName, nativeName }) => (
        <ChoiceRow
          key={code}
          role="radio"
          title={englishName}
          description={nativeName === englishName ? undefined : nativeName}
          isChecked={code === selectedCode}
          onPress={() => onSelect(code)}
        />
      ))}
      {languages.length === 0 && (
        <Text color="onSurfaceVariant" isCentered style={styles.block}>
          {t('common.languages.noMatch')}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
})
