import type { CarSummary } from '@qist/contract'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { CarPhoto } from '@/components/car/CarPhoto'
import { Text } from '@/components/Text'
import { useTextBasis } from '@/components/useTextBasis'
import { useFormatter } from '@/lang/language'

interface CarSummaryRowProps {
  car: CarSummary
  subtitle: string
  accessory?: ReactNode
}

export const CarSummaryRow = ({ car, subtitle, accessory }: CarSummaryRowProps) => {
  const { formatCarTitle } = useFormatter()
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <CarPhoto url={car.thumbnailUrl} className="h-12.5 w-20 rounded-chip" />
      <View className="shrink grow" style={useTextBasis(7)}>
        <Text weight="semibold">{formatCarTitle(car)}</Text>
        <Text variant="note" tone="muted">
          {subtitle}
        </Text>
      </View>
      {accessory}
    </View>
  )
}
