import { type Car, decodeCarCosts } from '@qist/contract'
import { calculateCarTotal, createQuote, type Pricing, validateTerms } from '@qist/rules'
import { useNavigation } from '@react-navigation/native'

import { Button } from '@/components/Button'
import { CarOverview } from '@/components/car/CarOverview'
import { PhotoCarousel } from '@/components/car/PhotoCarousel'
import { Columns } from '@/components/Columns'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { useCarNavigation } from '@/hooks/useCarNavigation'
import { usePricing } from '@/hooks/usePricing'
import { carMessages } from '@/lang/carMessages'
import { useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { restoreTerms } from '@/screens/calculator/savedTerms'
import { CarActions } from '@/screens/cars/CarActions'
import { CompareButton } from '@/screens/cars/CompareButton'
import { Screen } from '@/screens/shared/Screen'
import { ConnectNotice, OnlineButton } from '@/screens/shared/SubmitButton'
import { UnavailableCarFooter, UnpublishedCarView } from '@/screens/shared/UnavailableCar'
import { useAppStore } from '@/store/hooks'
import { publicApi } from '@/store/publicApi'

const PurchaseButtons = ({ car, pricing }: { car: Car; pricing: Pricing | undefined }) => {
  const t = useTranslator(carMessages)
  const store = useAppStore()
  const navigation = useNavigation()
  const { openApply } = useCarNavigation()
  const openCalculator = (): void => navigation.navigate('Calculator', { id: car.id })

  /** Terms that do not suit this car open the calculator, which says what they lack. */
  const applyWithLastTerms = (): void => {
    const costs = decodeCarCosts(car)
    const carTotal = calculateCarTotal(costs)
    const terms = pricing && restoreTerms(store.getState().calculator.lastTerms, carTotal, pricing)
    if (terms && !validateTerms(carTotal, pricing, terms)) {
      openApply(car, createQuote(costs, pricing, terms))
    } else {
      openCalculator()
    }
  }

  return (
    <>
      <ConnectNotice />
      <Columns>
        <Button variant="secondary" label={t('calculate')} onPress={openCalculator} />
        <OnlineButton label={t('apply')} onPress={applyWithLastTerms} />
      </Columns>
    </>
  )
}

export const CarDetailsScreen = ({ route }: ScreenProps<'CarDetails'>) => {
  const t = useTranslator(carMessages)
  const carQuery = publicApi.useGetCarQuery({ id: route.params.id })
  const pricing = usePricing().currentData
  return (
    <Screen title={t('details')} actions={<CompareButton />}>
      <QueryView query={carQuery} notFound={<UnpublishedCarView car={carQuery.currentData} />}>
        {(car) => (
          <ScrollBody
            hero={<PhotoCarousel car={car} />}
            footer={
              car.status === 'available' ? (
                <PurchaseButtons car={car} pricing={pricing} />
              ) : (
                <UnavailableCarFooter car={car} />
              )
            }
          >
            <CarOverview car={car} pricing={pricing} />
            <CarActions car={car} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  )
}
