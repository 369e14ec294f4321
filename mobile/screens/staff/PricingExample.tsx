import {
  calculateCarTotal,
  calculateLowestMonthly,
  type CarCosts,
  createCashQuote,
  type FinancingMethod,
  type Pricing,
} from '@qist/rules'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { Text } from '@/components/Text'
import { ValueRow } from '@/components/ValueRows'
import { useFormatter, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'
import { staffMessages } from '@/lang/staffMessages'

const EXAMPLE_COSTS: CarCosts = {
  price: 8_000_000,
  registrationFee: 60_000,
  deliveryFee: 50_000,
  roadsideAssistance: 40_000,
}
const EXAMPLE_TOTAL = calculateCarTotal(EXAMPLE_COSTS)

const FinancingExample = ({ pricing, method }: { pricing: Pricing; method: FinancingMethod }) => {
  const t = useTranslator(staffMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatMoney, formatMonths } = useFormatter()
  const financing = calculateLowestMonthly(EXAMPLE_TOTAL, pricing, method)
  return (
    financing && (
      <View>
        <ValueRow label={tQuote(method)} value={formatMoney(financing.monthly)} emphasis="strong" />
        <Text variant="caption" tone="muted">
          {t('exampleTerms', {
            period: formatMonths(financing.months),
            downPayment: formatMoney(financing.downPayment),
            total: formatMoney(financing.total),
          })}
        </Text>
      </View>
    )
  )
}

/** `pricing` is undefined while the form is invalid. */
export const PricingExample = ({ pricing }: { pricing: Pricing | undefined }) => {
  const t = useTranslator(staffMessages)
  const tQuote = useTranslator(quoteMessages)
  const { formatMoney } = useFormatter()
  const { price } = EXAMPLE_COSTS
  return (
    <Card title={t('example')} testID="pricing-example">
      <Text variant="note" tone="muted" className="-mt-2">
        {pricing
          ? t('exampleCar', { price: formatMoney(price), fees: formatMoney(EXAMPLE_TOTAL - price) })
          : t('exampleIncomplete')}
      </Text>
      {pricing && (
        <>
          <ValueRow
            label={tQuote('cash')}
            value={formatMoney(createCashQuote(EXAMPLE_COSTS, pricing).total)}
            emphasis="strong"
          />
          <FinancingExample pricing={pricing} method="installments" />
          <FinancingExample pricing={pricing} method="lease_to_own" />
        </>
      )}
    </Card>
  )
}
