import type { ReactNode, Ref } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { getDirectionProps } from '@/components/DirectionRoot'
import { Field, getBoxClasses } from '@/components/form/Field'
import { type Direction, useDirection } from '@/lang/language'

export interface TextFieldProps extends TextInputProps {
  label: string
  isLabelHidden?: boolean
  isEmphasized?: boolean
  hint?: string
  error?: string
  /** Inside the box, before and after the text. */
  leading?: ReactNode
  trailing?: ReactNode
  /** Beside the box. */
  accessory?: ReactNode
  direction?: Direction
  ref?: Ref<TextInput>
}

export const TextField = ({
  label,
  isLabelHidden,
  isEmphasized,
  hint,
  error,
  leading,
  trailing,
  accessory,
  direction,
  ...inputProps
}: TextFieldProps) => {
  const layoutDirection = useDirection()
  const writingDirection = direction ?? layoutDirection
  const font = isEmphasized ? 'font-plex-semibold' : 'font-plex-regular'
  const height = inputProps.multiline ? 'min-h-28 py-3 web:resize-none' : 'min-h-11 py-0'
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View className="flex-row gap-2">
        <View className={`flex-1 ${getBoxClasses(Boolean(error))}`} {...getDirectionProps(writingDirection)}>
          {leading}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={2}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            className={`min-w-0 flex-1 px-3 text-button text-ink web:outline-none ${font} ${height}`}
            placeholderTextColorClassName="accent-muted"
            style={{ writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' }}
            {...inputProps}
          />
          {trailing}
        </View>
        {accessory}
      </View>
    </Field>
  )
}
