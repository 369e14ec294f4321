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
import { CalculatorFooter } from '@/screens/calculator/CalculatorFooter'
import { DownPaymentField } from '@/screens/calculator/DownPaymentField'
import { MethodTiles } from '@/screens/calculator/MethodTiles'
import { PeriodStepper } from '@/screens/calculator/PeriodStepper'
import { ResultCard } from '@/screens/calculator/ResultCard'
import { useCalculator } from '@/screens/calculator/useCalculator'
import { Screen } from '@/screens/shared/Screen'
import { UnavailableCarFooter, UnpublishedCarView } from '@/screens/shared/UnavailableCar'
import { publicApi } from '@/store/publicApi'

// Not memoized: in React 19.2, useEffectEvent keeps its first closure inside a memo component.
const CalculatorBody = ({ car, pricing }: { car: Car; pricing: Pricing }) => {
  const t = useTranslator(calculatorMessages)
  const calculator = useCalculator(car, pricing)
  const { method } = calculator.values
  const { quote } = calculator.evaluation
  return (
    <ScrollBody
      footer={
        car.status === 'available' ? <CalculatorFooter calculator={calculator} /> : <UnavailableCarFooter car={car} />
      }
    >
      <MethodTiles calculator={calculator} />
      {method !== 'cash' && (
        <Card isFlush>
          <View className="gap-3 p-4">
            <DownPaymentField calculator={calculator} method={method} />
            <PeriodStepper calculator={calculator} method={method} />
          </View>
          <Accordion icon="account-balance-wallet" label={t('fitBudget')}>
            <BudgetFinder calculator={calculator} method={method} />
          </Accordion>
        </Card>
      )}
      <ResultCard carId={car.id} pricing={pricing} quote={quote} onSelectPeriod={calculator.setMonths} />
    </ScrollBody>
  )
}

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
