import {
  applyPercent,
  type Baisa,
  encodeMoney,
  getDownPaymentRange,
  listAllowedPeriods,
  parseInteger,
  parseMoney,
  parsePercent,
  type Pricing,
  PURCHASE_METHODS,
  type PurchaseMethod,
  type Quote,
} from '@qist/rules'

import type { TermsParams } from '@/navigation/routes'
import { type CalculatorValues, readDownPayment } from '@/screens/calculator/calculatorForm'
import type { SavedTerms } from '@/store/calculatorSlice'

/** Cash keeps a down payment and a period too, for the other methods' tiles. */
interface RestoredTerms {
  method: PurchaseMethod
  months: number
  downPayment: Baisa
}

const getMinimumDownPayment = (carTotal: Baisa, pricing: Pricing, method: PurchaseMethod): Baisa =>
  getDownPaymentRange(carTotal, pricing, method === 'cash' ? 'installments' : method).min

export const getNearestPeriod = (months: number, pricing: Pricing): number =>
  listAllowedPeriods(pricing).find((period) => period >= months) ?? pricing.maxMonths

/** Without saved terms, returns the terms of the car's card. */
export const restoreTerms = (saved: SavedTerms | null, carTotal: Baisa, pricing: Pricing): RestoredTerms => {
  const { method = 'installments', months = pricing.maxMonths, unit, downPayment = null } = saved ?? {}
  const savedAmount = downPayment !== null && unit === 'percent' ? applyPercent(carTotal, downPayment) : downPayment
  return {
    method,
    months: getNearestPeriod(months, pricing),
    downPayment: savedAmount ?? getMinimumDownPayment(carTotal, pricing, method),
  }
}

export const toSavedTerms = (
  { method, months, downPayment: input }: CalculatorValues,
  carTotal: Baisa,
  pricing: Pricing,
): SavedTerms => {
  const amount = readDownPayment(input, carTotal)
  const percent = input.unit === 'percent' ? parsePercent(input.text) : null
  if (percent !== null && applyPercent(carTotal, percent) === amount) {
    return { method, months, unit: 'percent', downPayment: percent }
  }
  return {
    method,
    months,
    unit: 'omr',
    downPayment: amount === getMinimumDownPayment(carTotal, pricing, method) ? null : amount,
  }
}

/** Returns null for a link that names no terms. */
export const parseTermsParams = ({ method, down, months }: TermsParams, pricing: Pricing): SavedTerms | null =>
  method || down || months
    ? {
        method: PURCHASE_METHODS.find((candidate) => candidate === method) ?? 'installments',
        months: parseInteger(String(months)) ?? pricing.maxMonths,
        unit: 'omr',
        downPayment: parseMoney(String(down)),
      }
    : null

export const toTermsParams = (quote: Quote): TermsParams =>
  quote.method === 'cash'
    ? { method: quote.method }
    : { method: quote.method, down: encodeMoney(quote.downPayment), months: String(quote.months) }
