import { calculateCarTotal, comparePeriods, type FinancingQuote, type Pricing } from '@qist/rules'
import { Pressable, View } from 'react-native'

import { ProportionBar } from '@/components/ProportionBar'
import { Text } from '@/components/Text'
import { calculatorMessages } from '@/lang/calculatorMessages'
import { useFormatter, useTranslator } from '@/lang/language'

interface AmountBarProps {
  label: string
  amount: number
  maxAmount: number
  className: string
}

const AmountBar = ({ label, amount, maxAmount, className }: AmountBarProps) => (
  <View className="flex-1 justify-between gap-1">
    <Text variant="caption">{label}</Text>
    <ProportionBar
      isThin
      segments={[
        { weight: amount, className },
        { weight: maxAmount - amount, className: 'bg-photo' },
      ]}
    />
  </View>
)

interface PeriodComparisonProps {
  pricing: Pricing
  quote: FinancingQuote
  onSelect: (months: number) => void
}

export const PeriodComparison = ({ pricing, quote, onSelect }: PeriodComparisonProps) => {
  const t = useTranslator(calculatorMessages)
  const { formatMoney, formatMonths } = useFormatter()
  const periods = comparePeriods(calculateCarTotal(quote), pricing, quote)
  const maxMonthly = Math.max(...periods.map(({ monthly }) => monthly))
  const maxProfit = Math.max(...periods.map(({ profit }) => profit))

  return (
    <View role="radiogroup" aria-label={t('comparePeriods')} className="gap-2">
      {periods.map(({ months, monthly, profit }) => {
        const isSelected = months === quote.months
        return (
          <Pressable
            key={months}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(months)}
            className={`rounded-field border px-3 pt-2 pb-3 active:opacity-60 ${isSelected ? 'border-accent bg-accent-soft' : 'border-line'}`}
          >
            <Text weight="semibold" tone={isSelected ? 'accent' : 'ink'}>
              {formatMonths(months)}
            </Text>
            <View className="flex-row gap-3">
              <AmountBar
                label={t('periodMonthly', { amount: formatMoney(monthly) })}
                amount={monthly}
                maxAmount={maxMonthly}
                className="bg-financed"
              />
              <AmountBar
                label={t('periodProfit', { amount: formatMoney(profit) })}
                amount={profit}
                maxAmount={maxProfit}
                className="bg-accent"
              />
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
