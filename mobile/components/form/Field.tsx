import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconLabel } from '@/components/IconLabel'
import { Text } from '@/components/Text'

export interface FieldProps {
  label?: string
  hint?: string
  error?: string
  children: ReactNode
}

export const getBoxClasses = (hasError: boolean): string =>
  `min-h-12 flex-row items-center overflow-hidden rounded-field bg-surface ${hasError ? 'border-2 border-danger' : 'border border-control web:focus-within:border-accent'}`

export const Field = ({ label, hint, error, children }: FieldProps) => (
  <View className="gap-1">
    {Boolean(label) && <Text variant="label">{label}</Text>}
    {children}
    {Boolean(error) && (
      <IconLabel role="alert" aria-live="polite" icon="error" tone="danger">
        {error}
      </IconLabel>
    )}
    {Boolean(hint) && (
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    )}
  </View>
)
