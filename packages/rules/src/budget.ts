import { LIMITS } from './limits'
import type { Baisa } from './money'
import {
  type AmountRange,
  calculateFinancing,
  calculateLowestMonthly,
  type Financing,
  type FinancingTerms,
  getDownPaymentRange,
  listAllowedPeriods,
  type Pricing,
} from './quote'

const MAX_CAR_TOTAL = LIMITS.price + 3 * LIMITS.fee

/** Binary search for the least amount that satisfies a monotonic `predicate`. Returns `range.max + 1` if none does. */
const findLowerBound = (range: AmountRange, predicate: (amount: Baisa) => boolean): Baisa => {
  let low = range.min
  let high = range.max + 1
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (predicate(middle)) {
      high = middle
    } else {
      low = middle + 1
    }
  }
  return low
}

export const comparePeriods = (carTotal: Baisa, pricing: Pricing, terms: Omit<FinancingTerms, 'months'>): Financing[] =>
  listAllowedPeriods(pricing).map((months) => calculateFinancing(carTotal, pricing, { ...terms, months }))

export const findShortestPeriod = (
  carTotal: Baisa,
  pricing: Pricing,
  terms: Omit<FinancingTerms, 'months'>,
  budget: Baisa,
): Financing | null => comparePeriods(carTotal, pricing, terms).find(({ monthly }) => monthly <= budget) ?? null

export const findLeastDownPayment = (
  carTotal: Baisa,
  pricing: Pricing,
  terms: Omit<FinancingTerms, 'downPayment'>,
  budget: Baisa,
): Financing | null => {
  const calculateForDownPayment = (downPayment: Baisa): Financing =>
    calculateFinancing(carTotal, pricing, { ...terms, downPayment })
  const range = getDownPaymentRange(carTotal, pricing, terms.method)
  const downPayment = findLowerBound(range, (amount) => calculateForDownPayment(amount).monthly <= budget)
  return downPayment <= range.max ? calculateForDownPayment(downPayment) : null
}

/** Returns the car totals whose card figure is within `budget`, so that SQL filters without repeating the formula. */
export const getCarTotalRange = (pricing: Pricing, budget: Baisa): AmountRange => {
  const min = findLowerBound({ min: 0, max: MAX_CAR_TOTAL }, (total) => calculateLowestMonthly(total, pricing) !== null)
  const firstOverBudget = findLowerBound({ min, max: MAX_CAR_TOTAL }, (total) => {
    const financing = calculateLowestMonthly(total, pricing)
    return financing !== null && financing.monthly > budget
  })
  return { min, max: firstOverBudget - 1 }
}
