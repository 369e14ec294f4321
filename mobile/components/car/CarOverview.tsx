import { type Car, decodeCarCosts } from '@qist/contract'
import { calculateCarTotal, calculateCashSaving, type CashQuote, createCashQuote, type Pricing } from '@qist/rules'
import { View } from 'react-native'

import { useCarSpecs } from '@/components/car/useCarSpecs'
import { useLowestMonthly } from '@/components/car/useLowestMonthly'
import { Icon } from '@/components/Icon'
import { BreakdownCard } from '@/components/quote/BreakdownCard'
import { listCostRows } from '@/components/quote/quoteRows'
import { CarStatusPill } from '@/components/StatusPills'
import { Heading, Text } from '@/components/Text'
import { carMessages } from '@/lang/carMessages'
import { useFormatter, useLanguage, useTranslator } from '@/lang/language'
import { quoteMessages } from '@/lang/quoteMessages'

const SpecChips = ({ car }: { car: Car }) => (
  <View className="flex-row flex-wrap gap-2">
    {Object.values(useCarSpecs(car)).map(({ icon, label, value }) => (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        className="min-h-7.5 max-w-full flex-row items-center gap-1 rounded-chip border border-line bg-surface px-2"
      >
        <Icon name={icon} size={16} />
        <Text variant="note" className="shrink">
          {value}
        </Text>
      </View>
    ))}
  </View>
)

const CashOffer = ({ quote }: { quote: CashQuote }) => {
  const t = useTranslator(quoteMessages)
  const { formatMoney, formatPercent } = useFormatter()
  const saving = calculateCashSaving(quote)
  return (
    <View testID="cash-offer" className="rounded-card bg-success-soft p-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="heading" tone="success">
          {t('cashTotal')}
        </Text>
        <Text variant="heading" tone="success">
          {formatMoney(quote.total)}
        </Text>
      </View>
      {saving > 0 && (
        <Text variant="note" tone="success">
          {t('cashSaving', { percent: formatPercent(quote.cashDiscount), amount: formatMoney(saving) })}
        </Text>
      )}
    </View>
  )
}

export const CarOverview = ({ car, pricing }: { car: Car; pricing: Pricing | undefined }) => {
  const t = useTranslator(carMessages)
  const tQuote = useTranslator(quoteMessages)
  const language = useLanguage()
  const { formatCarTitle, formatMoney } = useFormatter()
  const costs = decodeCarCosts(car)
  const carTotal = calculateCarTotal(costs)
  const monthly = useLowestMonthly(carTotal, pricing)
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading variant="title" className="shrink">
            {formatCarTitle(car)}
          </Heading>
          <CarStatusPill status={car.status} />
        </View>
        {monthly && (
          <Text variant="note" tone="muted">
            <Text variant="note" weight="semibold" tone="accent">
              {t('fromMonthly', monthly)}
            </Text>
            {` · ${monthly.terms}`}
          </Text>
        )}
      </View>
      <SpecChips car={car} />
      <BreakdownCard
        title={t('costBreakdown')}
        badge={t('noHiddenFees')}
        rows={listCostRows(costs, language)}
        totalRow={{ label: tQuote('carTotal'), value: formatMoney(carTotal) }}
      />
      {pricing && <CashOffer quote={createCashQuote(costs, pricing)} />}
    </>
  )
}
