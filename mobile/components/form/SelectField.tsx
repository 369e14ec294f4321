import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { Pressable } from 'react-native'

import type { ChoiceProps, Option } from '@/components/form/choice'
import { Field, getBoxClasses } from '@/components/form/Field'
import { OptionSheet } from '@/components/form/OptionSheet'
import { type FieldBinding, useField } from '@/components/form/useField'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

interface SelectFieldProps {
  label: string
  valueLabel: string
  error?: string
  isDisabled?: boolean
  onPress: () => void
}

export const SelectField = ({ label, valueLabel, error, isDisabled, onPress }: SelectFieldProps) => (
  <Field label={label} error={error}>
    <Pressable
      role="button"
      aria-label={`${label}: ${valueLabel}`}
      disabled={isDisabled}
      onPress={onPress}
      className={`gap-1 px-3 active:bg-page ${getBoxClasses(Boolean(error))} ${isDisabled ? 'opacity-45' : ''}`}
    >
      <Text variant="button" weight="regular" className="flex-1">
        {valueLabel}
      </Text>
      <Icon name="expand-more" />
    </Pressable>
  </Field>
)

interface SelectProps<Value> extends ChoiceProps<Value>, Pick<SelectFieldProps, 'error' | 'isDisabled'> {
  onAddOption?: (name: string) => void
}

export const Select = <Value,>({ error, isDisabled, ...sheetProps }: SelectProps<Value>) => {
  const t = useTranslator(commonMessages)
  const [isOpen, setOpen] = useState(false)
  const { label, options, value } = sheetProps
  const valueLabel = options.find((option) => option.value === value)?.label ?? String(value || t('choose'))
  return (
    <>
      <SelectField
        label={label}
        valueLabel={valueLabel}
        error={error}
        isDisabled={isDisabled}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setOpen(false)} />}
    </>
  )
}

interface FormSelectProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string
  /** The empty string stands for no selection. */
  options: Option<string>[]
  isDisabled?: boolean
  allowsNewOption?: boolean
  onValueChange?: () => void
}

export const FormSelect = <Values extends FieldValues, Output>({
  label,
  options,
  isDisabled,
  allowsNewOption,
  onValueChange,
  ...binding
}: FormSelectProps<Values, Output>) => {
  const field = useField(binding)
  const value = String(field.value ?? '')

  const selectValue = (selected: string): void => {
    if (selected !== value) {
      field.onChange(selected)
      onValueChange?.()
    }
  }

  return (
    <Select
      label={label}
      options={options}
      value={value}
      error={field.error}
      isDisabled={isDisabled}
      onChange={selectValue}
      onAddOption={allowsNewOption ? selectValue : undefined}
    />
  )
}
