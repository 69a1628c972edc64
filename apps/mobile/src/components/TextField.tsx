import { useState, type JSX, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { useAnnouncement } from '../hooks/use-announcement'
import { fontFamilies, radii, sizes, spacing, useColors, useInputThemeProps } from '../theme'
import { Text } from './Text'

/** Stops the keyboard from rewriting words in a language other than its own. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
} as const

export interface TextFieldProps extends TextInputProps {
  label: string
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean
  helperText?: string
  errorMessage?: string
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  helperText,
  errorMessage,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const colors = useColors()
  const inputThemeProps = useInputThemeProps()
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(errorMessage)

  const validBorderColor = isFocused ? colors.primary : colors.outline
  const borderColor = errorMessage ? colors.error : validBorderColor
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        {...inputThemeProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          styles.input,
          { color: colors.onSurface, backgroundColor: colors.surface, borderColor },
          { outlineColor: borderColor, outlineWidth: isFocused ? 1 : 0 },
          style,
        ]}
      />
      {errorMessage ? (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      ) : (
        Boolean(helperText) && <Text variant="caption">{helperText}</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: 15,
    borderWidth: 1,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: 18,
  },
})
