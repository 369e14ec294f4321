import type { Car } from '@qist/contract'
import type { Pricing } from '@qist/rules'
import { memo } from 'react'

import { CarCard } from '@/components/car/CarCard'
import { useCarNavigation } from '@/hooks/useCarNavigation'
import { useFavorite } from '@/hooks/useFavorite'

export interface CarListItemProps {
  car: Car
  pricing: Pricing | undefined
}

export const CarListItem = memo(({ car, pricing }: CarListItemProps) => {
  const { openCar } = useCarNavigation()
  return <CarCard car={car} pricing={pricing} {...useFavorite(car)} onPress={() => openCar(car)} />
})
