import type { FieldValues } from 'react-hook-form'
import { Pressable } from 'react-native'

import { Field } from '@/components/form/Field'
import { type FieldBinding, useField } from '@/components/form/useField'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'

export const FormCheckbox = <Values extends FieldValues, Output>({
  label,
  ...binding
}: FieldBinding<Values, Output> & { label: string }) => {
  const { value, error, onChange, registerInput } = useField(binding)
  const isChecked = value === true
  return (
    <Field error={error}>
      <Pressable
        ref={registerInput}
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row gap-3 active:opacity-60"
      >
        <Icon
          name={isChecked ? 'check-box' : 'check-box-outline-blank'}
          size={26}
          tone={isChecked ? 'accent' : 'muted'}
        />
        <Text variant="note" className="flex-1">
          {label}
        </Text>
      </Pressable>
    </Field>
  )
}
