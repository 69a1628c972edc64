import { getLanguageName } from '@tallyword/core'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { radii, sizes, spacing, useColors, useLayout } from '../theme'
import { LanguageOptions } from './LanguageOptions'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface LanguageFieldProps {
  label: string
  languageCode: string
  onChange: (languageCode: string) => void
}

export function LanguageField({ label, languageCode, onChange }: LanguageFieldProps): JSX.Element {
  const colors = useColors()
  const { isNarrow } = useLayout()
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const languageName = getLanguageName(languageCode)

  function selectLanguage(selectedCode: string): void {
    setIsPickerVisible(false)
    onChange(selectedCode)
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label} ${languageName}`}
        onPress={() => setIsPickerVisible(true)}
        style={[styles.control, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <>
          <Text numberOfLines={1} adjustsFontSizeToFit style={styles.languageName}>
            {languageName}
          </Text>
          {!isNarrow && <ChevronDown color={colors.onSurface} size={18} />}
        </>
      </TouchableRipple>
      <Sheet
        isFullHeight
        isVisible={isPickerVisible}
        title={label}
        onDismiss={() => setIsPickerVisible(false)}
      >
        <LanguageOptions selectedCode={languageCode} onSelect={selectLanguage} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 6 },
  control: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  languageName: { flex: 1 },
})
