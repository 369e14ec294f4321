import { BASIS_POINTS_PER_WHOLE, type Baisa, type BasisPoints } from './money'

interface Repayment {
  financed: Baisa
  months: number
  monthly: Baisa
  last: Baisa
}

const BISECTION_STEP_COUNT = 40

const calculatePresentValue = ({ months, monthly, last }: Repayment, monthlyRate: number): number => {
  const discountFactor = 1 / (1 + monthlyRate)
  const annuityFactor = (1 - discountFactor ** (months - 1)) / monthlyRate
  return monthly * annuityFactor + last * discountFactor ** months
}

/**
 * Returns 12 times the monthly rate at which the installments repay `financed`.
 * Floating point is acceptable here because no amount is computed from the result.
 */
export const calculateReducingRate = (repayment: Repayment): BasisPoints => {
  let lowerBound = 0
  let upperBound = 1
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const midpoint = (lowerBound + upperBound) / 2
    if (calculatePresentValue(repayment, midpoint) > repayment.financed) {
      lowerBound = midpoint
    } else {
      upperBound = midpoint
    }
  }
  return Math.round(lowerBound * 12 * BASIS_POINTS_PER_WHOLE)
}
