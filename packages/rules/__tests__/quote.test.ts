import { readFileSync } from 'node:fs'

import fc from 'fast-check'

import {
  calculateExcessOverCash,
  calculateFinancing,
  calculateLowestMonthly,
  createCashQuote,
  createFinancingQuote,
  decodeMoney,
  decodePercent,
  encodeMoney,
  encodePercent,
  validateTerms,
} from '../src'
import published from './cases/published.json'
import { CAMRY, PRICING, purchaseArbitrary, toCosts } from './fixtures'

const [header, ...lines] = readFileSync(`${__dirname}/cases/quotes.csv`, 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','))
const workedCases = lines.map((values) => Object.fromEntries(header.map((name, index) => [name, values[index]])))

const calculateFigures = (carTotalOMR, downPaymentOMR, ratePct, months) => {
  const pricing = { ...PRICING, profitRate: { installments: decodePercent(ratePct) } }
  const terms = { method: 'installments', downPayment: decodeMoney(downPaymentOMR), months: Number(months) }
  const quote = createFinancingQuote(toCosts(decodeMoney(carTotalOMR)), pricing, terms)
  return {
    financedOMR: encodeMoney(quote.financed),
    profitOMR: encodeMoney(quote.profit),
    monthlyOMR: encodeMoney(quote.monthly),
    lastOMR: encodeMoney(quote.last),
    totalOMR: encodeMoney(quote.total),
    reducingRatePct: encodePercent(quote.reducingRate),
  }
}

describe('financing', () => {
  test.each(workedCases)(
    '$carTotalOMR with $downPaymentOMR down at $ratePct over $months',
    ({ carTotalOMR, downPaymentOMR, ratePct, months, ...expected }) => {
      expect(calculateFigures(carTotalOMR, downPaymentOMR, ratePct, months)).toEqual(expected)
    },
  )

  test.each(published.flat)('matches the published figures of $id', ({ financedOMR, ratePct, months, published }) => {
    expect(calculateFigures(financedOMR, '0', ratePct, months)).toMatchObject(published)
  })

  test('is exact at the limits', () => {
    expect(calculateFigures('1000000', '0', '30', 120)).toMatchObject({
      profitOMR: '3000000.000',
      monthlyOMR: '33333.333',
      lastOMR: '33333.373',
    })
  })

  test('uses the lease rate for lease-to-own', () => {
    const terms = { method: 'lease_to_own', downPayment: 2_000_000, months: 48 }
    expect(createFinancingQuote(CAMRY, PRICING, terms).monthly).toBe(151_188)
  })

  test('reports the excess over the cash total', () => {
    const quote = createFinancingQuote(CAMRY, PRICING, { method: 'installments', downPayment: 2_000_000, months: 48 })
    expect(calculateExcessOverCash(quote, PRICING)).toBe(1_384_000)
  })

  test('profit equals BigInt arithmetic over the whole range', () => {
    fc.assert(
      fc.property(purchaseArbitrary, ({ carTotal, pricing, terms }) => {
        const { financed, rate, months, profit } = calculateFinancing(carTotal, pricing, terms)
        expect(profit).toBe(Number((BigInt(financed) * BigInt(rate) * BigInt(months) + 60_000n) / 120_000n))
      }),
    )
  })
})

describe('cash', () => {
  test('discounts the price and not the fees', () => {
    expect(createCashQuote(CAMRY, PRICING).total).toBe(7_750_000)
  })

  test('rounds the discounted price half up', () => {
    expect(createCashQuote(toCosts(1_000_010), PRICING).total).toBe(950_010)
  })
})

describe('card figure', () => {
  test('uses the minimum down payment and the longest period', () => {
    expect(calculateLowestMonthly(8_150_000, PRICING)).toMatchObject({
      downPayment: 1_630_000,
      months: 84,
      monthly: 99_352,
    })
  })

  test('is null when less than 1 OMR would be financed', () => {
    expect(calculateLowestMonthly(1100, PRICING)).toBeNull()
  })
})

test.each([
  ['installments', 1_630_000, 12, undefined],
  ['installments', 8_149_000, 84, undefined],
  ['lease_to_own', 815_000, 48, undefined],
  ['installments', 1_629_999, 48, 'down_payment_too_low'],
  ['installments', 8_149_001, 48, 'down_payment_too_high'],
  ['installments', 2_000_000, 6, 'months_not_allowed'],
  ['installments', 2_000_000, 50, 'months_not_allowed'],
  ['installments', 2_000_000, 90, 'months_not_allowed'],
])('validateTerms for %s with %i down over %i months gives %s', (method, downPayment, months, expectedCode) => {
  expect(validateTerms(8_150_000, PRICING, { method, downPayment, months })?.code).toBe(expectedCode)
})
