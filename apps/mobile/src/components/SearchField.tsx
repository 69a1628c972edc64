import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { fontFamilies, radii, sizes, spacing, useColors, useInputThemeProps } from '../theme'
import { IconButton } from './IconButton'
import { VERBATIM_INPUT_PROPS } from './TextField'

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const inputThemeProps = useInputThemeProps()
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Search color={colors.onSurfaceVariant} size={20} />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        {...inputThemeProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
})
