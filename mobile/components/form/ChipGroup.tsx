import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'

import { Chip } from '@/components/Chip'
import type { ChoiceProps } from '@/components/form/choice'
import { Field } from '@/components/form/Field'
import { type FieldBinding, useField } from '@/components/form/useField'

export const ChipGroup = <Value,>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
    {options.map((option) => (
      <Chip
        key={option.label}
        role="radio"
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
)

type FormChipsProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Pick<ChoiceProps<unknown>, 'label' | 'options'>

export const FormChips = <Values extends FieldValues, Output>({
  label,
  options,
  ...binding
}: FormChipsProps<Values, Output>) => {
  const { value = null, error, onChange } = useField(binding)
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  )
}
