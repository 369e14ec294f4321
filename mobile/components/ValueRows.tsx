import { memo } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/Text'

export interface ValueRowProps {
  label: string
  value: string
  emphasis?: 'strong' | 'heading'
  /** The background class of a legend dot. */
  dotClassName?: string
}

export const ValueRow = memo(({ label, value, emphasis, dotClassName }: ValueRowProps) => {
  const variant = emphasis === 'heading' ? 'heading' : 'body'
  const weight = emphasis && 'semibold'
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {dotClassName !== undefined && <View className={`size-2.5 rounded-full ${dotClassName}`} />}
      <Text variant={variant} weight={weight} tone={emphasis ? 'ink' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text variant={variant} weight={weight} align="end" className="shrink grow">
        {value}
      </Text>
    </View>
  )
})

export const ValueRows = ({ rows }: { rows: ValueRowProps[] }) => (
  <View className="gap-1.5">
    {rows.map((row) => (
      <ValueRow key={row.label} {...row} />
    ))}
  </View>
)
