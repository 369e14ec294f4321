import { describeFieldError } from '@qist/i18n'
import { type Control, type FieldValues, type Path, type RefCallBack, useController } from 'react-hook-form'

import { useLanguage } from '@/lang/language'

/** Marks an error that the backend has already worded. */
export const SERVER_ERROR_TYPE = 'server'

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

interface FieldState {
  value: unknown
  error: string | undefined
  onChange: (value: unknown) => void
  onBlur: () => void
  registerInput: RefCallBack
}

export const useField = <Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): FieldState => {
  const language = useLanguage()
  const { field, fieldState } = useController({ control, name })
  const { value, onChange, onBlur, ref: registerInput } = field
  const { type, message } = fieldState.error ?? {}
  const error = message && (type === SERVER_ERROR_TYPE ? message : describeFieldError(message, language))
  return { value, error, onChange, onBlur, registerInput }
}
