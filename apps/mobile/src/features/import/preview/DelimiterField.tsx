import { DELIMITERS } from '@tallyword/core'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'

import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/TextField'
import { ChipGroup } from './ChipGroup'

// A space is never detected, because it is also inside most phrases.
const NAMED_DELIMITERS = { ...DELIMITERS, space: ' ' }
const DELIMITER_NAMES = Object.keys(NAMED_DELIMITERS) as (keyof typeof NAMED_DELIMITERS)[]
const MAX_DELIMITER_LENGTH = 10

interface DelimiterFieldProps {
  value: string
  onChange: (delimiter: string) => void
}

export function DelimiterField({ value, onChange }: DelimiterFieldProps): JSX.Element {
  const { t } = useTranslation()
  const isNamed = Object.values(NAMED_DELIMITERS).includes(value)
  const [customText, setCustomText] = useState(isNamed ? '' : value)

  function selectNamedDelimiter(delimiter: string): void {
    setCustomText('')
    onChange(delimiter)
  }

  function changeCustomText(text: string): void {
    setCustomText(text)
    if (text !== '') onChange(text)
  }

  return (
    <>
      <ChipGroup
        label={t('import.adjust.delimiter')}
        options={DELIMITER_NAMES.map((name) => ({
          value: NAMED_DELIMITERS[name],
          label: t(`import.adjust.delimiters.${name}`),
        }))}
        value={value}
        onChange={selectNamedDelimiter}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        isLabelHidden
        label={t('import.adjust.customDelimiter')}
        placeholder={t('import.adjust.customDelimiterPlaceholder')}
        maxLength={MAX_DELIMITER_LENGTH}
        returnKeyType="done"
        value={customText}
        onChangeText={changeCustomText}
      />
    </>
  )
}
