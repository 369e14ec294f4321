import { type Car, decodeCarCosts } from '@qist/contract'
import { calculateCarTotal, type Pricing } from '@qist/rules'
import { Pressable, View } from 'react-native'

import { CarPhoto } from '@/components/car/CarPhoto'
import { useLowestMonthly } from '@/components/car/useLowestMonthly'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { IconLabel } from '@/components/IconLabel'
import { Pill } from '@/components/Pill'
import { Text } from '@/components/Text'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useTranslator } from '@/lang/language'

interface CarCardProps {
  car: Car
  pricing: Pricing | undefined
  isFavorite: boolean
  onPress: () => void
  onToggleFavorite: () => void
}

export const CarCard = ({ car, pricing, isFavorite, onPress, onToggleFavorite }: CarCardProps) => {
  const t = useTranslator(carMessages)
  const { formatCarName, formatCarTitle, formatMileage, formatMoney } = useFormatter()
  const monthly = useLowestMonthly(calculateCarTotal(decodeCarCosts(car)), pricing)
  const isAvailable = car.status === 'available'

  return (
    <Card isFlush testID="car-card">
      <Pressable role="button" onPress={onPress} className="active:opacity-80">
        <CarPhoto url={car.thumbnailUrl} className="aspect-[1.82] w-full" />
        <View className="gap-0.5 px-4 py-3">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="heading" className="shrink">
              {formatCarName(car)}
            </Text>
            <Text variant="heading">{formatMoney(car.priceOMR)}</Text>
          </View>
          <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
            <View className="flex-row gap-2">
              <IconLabel icon="calendar-today">{car.year}</IconLabel>
              <IconLabel icon="speed">{formatMileage(car.mileageKm)}</IconLabel>
            </View>
            {!isAvailable && <Pill tone="muted" label={t('unavailable')} />}
            {isAvailable && monthly && (
              <View className="shrink grow">
                <Text variant="label" weight="semibold" tone="accent" align="end">
                  {t('fromMonthly', monthly)}
                </Text>
                <Text variant="caption" tone="muted" align="end">
                  {monthly.terms}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Pressable>
      <IconButton
        className="absolute end-2 top-2 bg-surface"
        icon={isFavorite ? 'favorite' : 'favorite-border'}
        tone={isFavorite ? 'accent' : 'ink'}
        label={t(isFavorite ? 'removeFavorite' : 'addFavorite', { car: formatCarTitle(car) })}
        onPress={onToggleFavorite}
      />
    </Card>
  )
}
