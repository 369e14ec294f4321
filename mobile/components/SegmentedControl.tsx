import { Pressable, View } from 'react-native'

import type { ChoiceProps } from '@/components/form/choice'
import { Text } from '@/components/Text'

export const SegmentedControl = <Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) => (
  <View
    role="radiogroup"
    aria-label={label}
    className="min-h-12 flex-row overflow-hidden rounded-field border border-control bg-surface"
  >
    {options.map((option) => {
      const isSelected = option.value === value
      return (
        <Pressable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          onPress={() => !isSelected && onChange(option.value)}
          className={`min-w-13 grow items-center justify-center px-2 active:opacity-70 ${isSelected ? 'bg-ink' : ''}`}
        >
          <Text variant="label" weight="semibold" tone={isSelected ? 'inverse' : 'muted'}>
            {option.label}
          </Text>
        </Pressable>
      )
    })}
  </View>
)
