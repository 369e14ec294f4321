import { formatters, type Language } from '@qist/i18n'
import { calculateCashSaving, type CarCosts, type CashQuote, type FinancingQuote, type Quote } from '@qist/rules'

import type { ValueRowProps } from '@/components/ValueRows'
import { quoteMessages } from '@/lang/quoteMessages'

export const COST_NAMES = ['price', 'registrationFee', 'deliveryFee', 'roadsideAssistance'] as const

type FinancingRowName = 'downPayment' | 'financed' | 'rate' | 'reducingRate' | 'profit' | 'period' | 'monthly' | 'last'

export const listCostRows = (costs: CarCosts, language: Language): ValueRowProps[] =>
  COST_NAMES.map((name) => ({
    label: quoteMessages[language](name),
    value: formatters[language].formatMoney(costs[name]),
  }))

const listDiscountRows = (quote: CashQuote, language: Language): ValueRowProps[] => {
  const t = quoteMessages[language]
  const { formatMoney, formatPercent } = formatters[language]
  return [
    { label: t('cashDiscount'), value: formatPercent(quote.cashDiscount) },
    { label: t('saving'), value: formatMoney(calculateCashSaving(quote)) },
  ]
}

/** Each figure of a financing, in the wording of its method. */
export const getFinancingRows = (
  quote: FinancingQuote,
  language: Language,
): Record<FinancingRowName, ValueRowProps> => {
  const t = quoteMessages[language]
  const { formatMoney, formatMonths, formatPercent } = formatters[language]
  const { method } = quote
  return {
    downPayment: { label: t(`${method}_down`), value: formatMoney(quote.downPayment) },
    financed: { label: t('financed'), value: formatMoney(quote.financed) },
    rate: { label: t('rate'), value: formatPercent(quote.rate) },
    reducingRate: { label: t('reducingRate'), value: formatPercent(quote.reducingRate) },
    profit: { label: t('profit'), value: formatMoney(quote.profit) },
    period: { label: t(`${method}_period`), value: formatMonths(quote.months) },
    monthly: { label: t(`${method}_monthly`), value: formatMoney(quote.monthly), emphasis: 'strong' },
    last: { label: t(`${method}_last`), value: formatMoney(quote.last) },
  }
}

export const getTotalRow = (quote: Quote, language: Language): ValueRowProps => ({
  label: quoteMessages[language]('totalPayable'),
  value: formatters[language].formatMoney(quote.total),
  emphasis: 'heading',
})

/** Every figure of a quote except the total. */
export const listQuoteRows = (quote: Quote, language: Language): ValueRowProps[] => [
  ...listCostRows(quote, language),
  ...(quote.method === 'cash' ? listDiscountRows(quote, language) : Object.values(getFinancingRows(quote, language))),
]

/** The figures that a buyer confirms when applying. */
export const listSummaryRows = (quote: Quote, language: Language): ValueRowProps[] => {
  const t = quoteMessages[language]
  const totalRow: ValueRowProps = { ...getTotalRow(quote, language), label: t('totalWithFees'), emphasis: 'strong' }
  if (quote.method === 'cash') {
    return [...listQuoteRows(quote, language), totalRow]
  }
  const rows = getFinancingRows(quote, language)
  return [
    { ...rows.monthly, emphasis: 'heading' },
    ...(quote.last === quote.monthly ? [] : [rows.last]),
    rows.period,
    rows.downPayment,
    { ...rows.profit, label: t('profitAtRate', { rate: rows.rate.value }) },
    totalRow,
  ]
}
