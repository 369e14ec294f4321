import {
  applyPercent,
  BAISA_PER_OMR,
  BASIS_POINTS_PER_WHOLE,
  type Baisa,
  type BasisPoints,
  divideHalfUp,
} from './money'
import { calculateReducingRate } from './reducingRate'

export const PURCHASE_METHODS = ['cash', 'installments', 'lease_to_own'] as const
export type PurchaseMethod = (typeof PURCHASE_METHODS)[number]
export type FinancingMethod = Exclude<PurchaseMethod, 'cash'>

export const PERIOD_STEP_MONTHS = 6

export interface Pricing {
  cashDiscount: BasisPoints
  profitRate: Record<FinancingMethod, BasisPoints>
  minDownPercent: Record<FinancingMethod, BasisPoints>
  minMonths: number
  maxMonths: number
}

export interface CarCosts {
  price: Baisa
  registrationFee: Baisa
  deliveryFee: Baisa
  roadsideAssistance: Baisa
}

export interface FinancingTerms {
  method: FinancingMethod
  downPayment: Baisa
  months: number
}

export type Terms = { method: 'cash' } | FinancingTerms

export interface Financing extends FinancingTerms {
  rate: BasisPoints
  financed: Baisa
  profit: Baisa
  monthly: Baisa
  last: Baisa
  total: Baisa
}

export interface CashQuote extends CarCosts {
  method: 'cash'
  cashDiscount: BasisPoints
  total: Baisa
}

export interface FinancingQuote extends CarCosts, Financing {
  reducingRate: BasisPoints
}

export type Quote = CashQuote | FinancingQuote

/** Inclusive bounds. The range is empty when `min` exceeds `max`. */
export interface AmountRange {
  min: Baisa
  max: Baisa
}

export type TermsError =
  | { code: 'down_payment_too_low' | 'down_payment_too_high'; limit: Baisa }
  | { code: 'months_not_allowed'; minMonths: number; maxMonths: number }

const calculateFees = (costs: CarCosts): Baisa => costs.registrationFee + costs.deliveryFee + costs.roadsideAssistance

export const calculateCarTotal = (costs: CarCosts): Baisa => costs.price + calculateFees(costs)

export const isInRange = (amount: Baisa, range: AmountRange): boolean => amount >= range.min && amount <= range.max

export const getDownPaymentRange = (carTotal: Baisa, pricing: Pricing, method: FinancingMethod): AmountRange => ({
  min: applyPercent(carTotal, pricing.minDownPercent[method]),
  max: carTotal - BAISA_PER_OMR,
})

export const listAllowedPeriods = ({ minMonths, maxMonths }: Pricing): number[] =>
  Array.from(
    { length: (maxMonths - minMonths) / PERIOD_STEP_MONTHS + 1 },
    (_, index) => minMonths + index * PERIOD_STEP_MONTHS,
  )

export const validateTerms = (carTotal: Baisa, pricing: Pricing, terms: Terms): TermsError | null => {
  if (terms.method === 'cash') {
    return null
  }
  const range = getDownPaymentRange(carTotal, pricing, terms.method)
  if (terms.downPayment < range.min) {
    return { code: 'down_payment_too_low', limit: range.min }
  }
  if (terms.downPayment > range.max) {
    return { code: 'down_payment_too_high', limit: range.max }
  }
  if (!listAllowedPeriods(pricing).includes(terms.months)) {
    return { code: 'months_not_allowed', minMonths: pricing.minMonths, maxMonths: pricing.maxMonths }
  }
  return null
}

const calculateMonthly = (repayable: Baisa, months: number): Baisa => {
  const rounded = divideHalfUp(repayable, months)
  // Rounding up a very small debt can leave a last installment of zero or less.
  return rounded * (months - 1) < repayable ? rounded : Math.floor(repayable / months)
}

/** `terms` must pass `validateTerms`. */
export const calculateFinancing = (carTotal: Baisa, pricing: Pricing, terms: FinancingTerms): Financing => {
  const { method, downPayment, months } = terms
  const rate = pricing.profitRate[method]
  const financed = carTotal - downPayment
  const profit = divideHalfUp(financed * rate * months, BASIS_POINTS_PER_WHOLE * 12)
  const monthly = calculateMonthly(financed + profit, months)
  const last = financed + profit - monthly * (months - 1)
  return { method, downPayment, months, rate, financed, profit, monthly, last, total: carTotal + profit }
}

export const createCashQuote = (costs: CarCosts, { cashDiscount }: Pricing): CashQuote => ({
  ...costs,
  method: 'cash',
  cashDiscount,
  total: applyPercent(costs.price, BASIS_POINTS_PER_WHOLE - cashDiscount) + calculateFees(costs),
})

export const calculateCashSaving = (quote: CashQuote): Baisa => calculateCarTotal(quote) - quote.total

export const createFinancingQuote = (costs: CarCosts, pricing: Pricing, terms: FinancingTerms): FinancingQuote => {
  const financing = calculateFinancing(calculateCarTotal(costs), pricing, terms)
  return { ...costs, ...financing, reducingRate: calculateReducingRate(financing) }
}

/** `terms` must pass `validateTerms`. */
export const createQuote = (costs: CarCosts, pricing: Pricing, terms: Terms): Quote =>
  terms.method === 'cash' ? createCashQuote(costs, pricing) : createFinancingQuote(costs, pricing, terms)

export const calculateExcessOverCash = (quote: FinancingQuote, pricing: Pricing): Baisa =>
  quote.total - createCashQuote(quote, pricing).total

/** Returns the financing at the minimum down payment and the longest period, or null if `carTotal` is too small. */
export const calculateLowestMonthly = (
  carTotal: Baisa,
  pricing: Pricing,
  method: FinancingMethod = 'installments',
): Financing | null => {
  const { min, max } = getDownPaymentRange(carTotal, pricing, method)
  if (min > max) {
    return null
  }
  return calculateFinancing(carTotal, pricing, { method, downPayment: min, months: pricing.maxMonths })
}
