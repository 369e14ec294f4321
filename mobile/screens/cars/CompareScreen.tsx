import type { Car } from '@qist/contract'
import { vocabulary } from '@qist/i18n'
import { decodeMoney, formatAmount, LIMITS } from '@qist/rules'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Button } from '@/components/Button'
import { CarPhoto } from '@/components/car/CarPhoto'
import { useCarSpecs } from '@/components/car/useCarSpecs'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { ScrollBody } from '@/components/ScrollBody'
import { Text } from '@/components/Text'
import { useCarNavigation } from '@/hooks/useCarNavigation'
import { useRefreshedCar } from '@/hooks/useRefreshedCar'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import { BrowseCarsButton } from '@/screens/shared/BrowseCarsButton'
import { Screen } from '@/screens/shared/Screen'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { removeSavedCars } from '@/store/savedCarsSlice'

const ROW_NAMES = ['make', 'year', 'price', 'fuel', 'transmission', 'mileage', 'color'] as const

const ColumnHeader = ({ savedCar }: { savedCar: Car }) => {
  const t = useTranslator(carMessages)
  const { formatCarName, formatCarTitle } = useFormatter()
  const dispatch = useAppDispatch()
  const { openCar } = useCarNavigation()
  const car = useRefreshedCar(savedCar)
  return (
    <>
      <Pressable role="button" onPress={() => openCar(car)} className="grow gap-1 active:opacity-60">
        <CarPhoto url={car.thumbnailUrl} className="aspect-[1.6] w-full rounded-chip" />
        <Text variant="label" weight="semibold" align="center">
          {formatCarName(car)}
        </Text>
        {car.status !== 'available' && (
          <Text variant="caption" tone="danger" align="center">
            {t('unavailable')}
          </Text>
        )}
      </Pressable>
      <Button
        variant="link"
        className="-mb-2"
        label={t('remove')}
        accessibilityLabel={t('removeCar', { car: formatCarTitle(car) })}
        onPress={() => dispatch(removeSavedCars({ list: 'compared', carIds: [car.id] }))}
      />
    </>
  )
}

const ComparedValue = ({ savedCar, rowName }: { savedCar: Car; rowName: (typeof ROW_NAMES)[number] }) => {
  const { formatCarName } = useFormatter()
  const car = useRefreshedCar(savedCar)
  const specs = {
    ...useCarSpecs(car),
    make: { value: formatCarName({ ...car, model: null, modelAr: null }) },
    price: { value: formatAmount(decodeMoney(car.priceOMR)) },
  }
  return (
    <Text variant="note" weight={rowName === 'price' ? 'semibold' : 'regular'} align="center">
      {specs[rowName].value}
    </Text>
  )
}

export const CompareScreen = () => {
  const t = useTranslator(carMessages)
  const currency = useTranslator(vocabulary)('currency')
  const cars = useAppSelector((state) => state.savedCars.compared)

  const renderColumns = (renderCell: (car: Car) => ReactNode): ReactNode => (
    <View className="flex-row gap-2 p-2">
      {cars.map((car) => (
        <View key={car.id} className="flex-1">
          {renderCell(car)}
        </View>
      ))}
    </View>
  )

  return (
    <Screen title={t('openCompare')}>
      <ScrollBody>
        {cars.length === 0 ? (
          <EmptyState icon="compare-arrows" title={t('compareEmpty')} body={t('compareEmptyBody')} />
        ) : (
          <Card isFlush>
            {renderColumns((car) => (
              <ColumnHeader savedCar={car} />
            ))}
            {ROW_NAMES.map((rowName) => (
              <View key={rowName} testID={`compare-${rowName}`}>
                <Text variant="caption" tone="muted" align="center" className="bg-page py-1">
                  {rowName === 'price' ? `${t(rowName)} (${currency})` : t(rowName)}
                </Text>
                {renderColumns((car) => (
                  <ComparedValue savedCar={car} rowName={rowName} />
                ))}
              </View>
            ))}
          </Card>
        )}
        {cars.length < LIMITS.comparedCars && <BrowseCarsButton />}
      </ScrollBody>
    </Screen>
  )
}
