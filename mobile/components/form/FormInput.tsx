import type { ComponentType } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/form/TextField'
import { type FieldBinding, useField } from '@/components/form/useField'

interface FormInputProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output>, TextFieldProps {
  as?: ComponentType<TextFieldProps>
}

/** Binds a text field to a form. */
export const FormInput = <Values extends FieldValues, Output>({
  as: Input = TextField,
  control,
  name,
  ...props
}: FormInputProps<Values, Output>) => {
  const { value, error, onChange, onBlur, registerInput } = useField({ control, name })
  return (
    <Input
      {...props}
      ref={registerInput}
      value={String(value ?? '')}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}
