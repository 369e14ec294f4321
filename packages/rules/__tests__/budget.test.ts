import fc from 'fast-check'

import {
  calculateFinancing,
  calculateLowestMonthly,
  findLeastDownPayment,
  findShortestPeriod,
  getCarTotalRange,
  isInRange,
} from '../src'
import { carTotalArbitrary, PRICING, pricingArbitrary, purchaseArbitrary } from './fixtures'

const TERMS = { method: 'installments', downPayment: 2_000_000, months: 48 }

test('the shortest period fits and the one before it does not', () => {
  fc.assert(
    fc.property(purchaseArbitrary, fc.nat(50_000), ({ carTotal, pricing, terms }, margin) => {
      const budget = calculateFinancing(carTotal, pricing, terms).monthly + margin
      const { months, monthly } = findShortestPeriod(carTotal, pricing, terms, budget)
      expect(monthly).toBeLessThanOrEqual(budget)
      fc.pre(months > pricing.minMonths)
      expect(calculateFinancing(carTotal, pricing, { ...terms, months: months - 6 }).monthly).toBeGreaterThan(budget)
    }),
  )
})

test('the least down payment fits and one baisa less does not', () => {
  fc.assert(
    fc.property(purchaseArbitrary, ({ carTotal, pricing, range, terms }) => {
      const budget = calculateFinancing(carTotal, pricing, terms).monthly
      const { downPayment, monthly } = findLeastDownPayment(carTotal, pricing, terms, budget)
      expect(monthly).toBeLessThanOrEqual(budget)
      expect(downPayment).toBeLessThanOrEqual(terms.downPayment)
      fc.pre(downPayment > range.min)
      expect(calculateFinancing(carTotal, pricing, { ...terms, downPayment: downPayment - 1 }).monthly).toBeGreaterThan(
        budget,
      )
    }),
  )
})

test('no period fits a budget below the longest period', () => {
  expect(findShortestPeriod(8_150_000, PRICING, TERMS, 90_000)).toBeNull()
})

test('no down payment fits a budget of one baisa', () => {
  expect(findLeastDownPayment(8_150_000, PRICING, TERMS, 1)).toBeNull()
})

test('the car total range agrees with the card figure, at its bounds too', () => {
  fc.assert(
    fc.property(
      pricingArbitrary,
      fc.oneof(fc.nat(200), fc.nat(5_000_000)),
      carTotalArbitrary,
      (pricing, budget, randomTotal) => {
        const range = getCarTotalRange(pricing, budget)
        const totals = [randomTotal, range.min - 1, range.min, range.max, range.max + 1]
        for (const total of totals.filter((candidate) => candidate <= 1_030_000_000)) {
          const financing = calculateLowestMonthly(total, pricing)
          expect(isInRange(total, range)).toBe(financing !== null && financing.monthly <= budget)
        }
      },
    ),
  )
})
