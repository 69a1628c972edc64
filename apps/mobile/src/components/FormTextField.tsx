import type { FieldErrorCode } from '@tallyword/core'
import type { JSX } from 'react'
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** The user text for each error code that the field's schema can raise. */
  errorMessages: Partial<Record<FieldErrorCode, string>>
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): JSX.Element {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <TextField
          {...textFieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          errorMessage={error && errorMessages[error.message as FieldErrorCode]}
        />
      )}
    />
  )
}
