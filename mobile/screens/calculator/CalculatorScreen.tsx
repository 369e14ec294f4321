import { type Car, decodeCarCosts } from '@qist/contract'
import { calculateCarTotal, type Pricing } from '@qist/rules'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Accordion } from '@/components/MenuRow'
import { QueryView } from '@/components/QueryView'
import { ScrollBody } from '@/components/ScrollBody'
import { usePricing } from '@/hooks/usePricing'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useTranslator } from '@/lang/language'
import type { ScreenProps } from '@/navigation/routes'
import { BudgetFinder } from '@/screens/calculator/BudgetFinder'
import { CalculatorProvider, useCalculatorContext } from '@/screens/calculator/CalculatorContext'
import { CalculatorFooter } from '@/screens/calculator/CalculatorFooter'
import { DownPaymentField } from '@/screens/calculator/DownPaymentField'
import { MethodTiles } from '@/screens/calculator/MethodTiles'
import { PeriodStepper } from '@/screens/calculator/PeriodStepper'
import { ResultCard } from '@/screens/calculator/ResultCard'
import { Screen } from '@/screens/shared/Screen'
import { UnavailableCarFooter, UnpublishedCarView } from '@/screens/shared/UnavailableCar'
import { publicApi } from '@/store/publicApi'

const TermsCard = () => {
  const t = useTranslator(calculatorMessages)
  const calculator = useCalculatorContext()
  const { method } = calculator.values
  if (method === 'cash') {
    return null
  }
  return (
    <Card isFlush>
      <View className="gap-3 p-4">
        <DownPaymentField method={method} />
        <PeriodStepper method={method} />
      </View>
      <Accordion icon="account-balance-wallet" label={t('fitBudget')}>
        <BudgetFinder method={method} />
      </Accordion>
    </Card>
  )
}

const CalculatorBody = ({ car, pricing }: { car: Car; pricing: Pricing }) => (
  <CalculatorProvider car={car} pricing={pricing}>
    <ScrollBody footer={car.status === 'available' ? <CalculatorFooter /> : <UnavailableCarFooter car={car} />}>
      <MethodTiles />
      <TermsCard />
      <ResultCard carId={car.id} />
    </ScrollBody>
  </CalculatorProvider>
)

export const CalculatorScreen = ({ route }: ScreenProps<'Calculator'>) => {
  const t = useTranslator(calculatorMessages)
  const { formatCarTitle, formatMoney } = useFormatter()
  const carQuery = publicApi.useGetCarQuery({ id: route.params.id })
  const pricingQuery = usePricing()
  const cachedCar = carQuery.currentData
  const subtitle =
    cachedCar &&
    t('subtitle', { car: formatCarTitle(cachedCar), amount: formatMoney(calculateCarTotal(decodeCarCosts(cachedCar))) })

  return (
    <Screen title={t('title')} subtitle={subtitle}>
      <QueryView query={carQuery} notFound={<UnpublishedCarView car={cachedCar} />}>
        {(car) => (
          <QueryView query={pricingQuery}>{(pricing) => <CalculatorBody car={car} pricing={pricing} />}</QueryView>
        )}
      </QueryView>
    </Screen>
  )
}
