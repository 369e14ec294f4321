import {
  applyPercent,
  type Baisa,
  calculateCarTotal,
  calculatePercent,
  type CarCosts,
  createQuote,
  formatAmount,
  formatPercentNumber,
  parseMoney,
  parsePercent,
  type Pricing,
  PURCHASE_METHODS,
  type Quote,
  type Terms,
  type TermsError,
  validateTerms,
} from '@qist/rules'
import { z } from 'zod/v3'

import type { DownPaymentUnit } from '@/store/calculatorSlice'

const valuesSchema = z.object({
  method: z.enum(PURCHASE_METHODS),
  months: z.number(),
  downPayment: z.object({
    unit: z.enum(['omr', 'percent']),
    text: z.string(),
    /** Set while `text` is the app's own rendering. A percentage is rounded, and must not change the amount. */
    exactAmount: z.number().nullable(),
  }),
})

export type CalculatorValues = z.infer<typeof valuesSchema>
export type DownPaymentInput = CalculatorValues['downPayment']

export type Evaluation =
  { quote: Quote; error?: undefined } | { quote?: undefined; error: TermsError | { code: 'unreadable' } }

export const toDownPaymentInput = (amount: Baisa, unit: DownPaymentUnit, carTotal: Baisa): DownPaymentInput => ({
  unit,
  text:
    unit === 'omr' ? formatAmount(amount) : formatPercentNumber(calculatePercent(Math.min(amount, carTotal), carTotal)),
  exactAmount: amount,
})

export const readDownPayment = ({ unit, text, exactAmount }: DownPaymentInput, carTotal: Baisa): Baisa | null => {
  if (exactAmount !== null) {
    return exactAmount
  }
  if (unit === 'omr') {
    return parseMoney(text)
  }
  const percent = parsePercent(text)
  return percent === null ? null : applyPercent(carTotal, percent)
}

export const convertDownPayment = (
  input: DownPaymentInput,
  unit: DownPaymentUnit,
  carTotal: Baisa,
): DownPaymentInput => {
  const amount = readDownPayment(input, carTotal)
  return amount === null ? { unit, text: '', exactAmount: null } : toDownPaymentInput(amount, unit, carTotal)
}

const readTerms = ({ method, months, downPayment }: CalculatorValues, carTotal: Baisa): Terms | null => {
  if (method === 'cash') {
    return { method }
  }
  const amount = readDownPayment(downPayment, carTotal)
  return amount === null ? null : { method, months, downPayment: amount }
}

export const evaluateValues = (values: CalculatorValues, costs: CarCosts, pricing: Pricing): Evaluation => {
  const carTotal = calculateCarTotal(costs)
  const terms = readTerms(values, carTotal)
  if (!terms) {
    return { error: { code: 'unreadable' } }
  }
  const error = validateTerms(carTotal, pricing, terms)
  return error ? { error } : { quote: createQuote(costs, pricing, terms) }
}

export const createCalculatorSchema = (
  costs: CarCosts,
  pricing: Pricing,
): z.ZodType<Quote, z.ZodTypeDef, CalculatorValues> =>
  valuesSchema.transform((values, context) => {
    const { quote, error } = evaluateValues(values, costs, pricing)
    if (error) {
      context.addIssue({ code: 'custom', path: ['downPayment'], message: error.code })
    }
    return quote ?? z.NEVER
  })
