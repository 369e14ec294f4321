import fc from 'fast-check'

import {
  allocatePayments,
  buildSchedule,
  calculateBalance,
  createCashQuote,
  createFinancingQuote,
  getInstallmentState,
  getMuscatDate,
  sumAmounts,
} from '../src'
import published from './cases/published.json'
import { CAMRY, PRICING, purchaseArbitrary, toCosts } from './fixtures'

describe('buildSchedule', () => {
  const quoteArbitrary = purchaseArbitrary.map(({ carTotal, pricing, terms }) =>
    createFinancingQuote(toCosts(carTotal), pricing, terms),
  )
  const listAmounts = (quote) => buildSchedule(quote, '2027-01-31').map(({ amount }) => amount)
  const leaseQuote = createFinancingQuote(CAMRY, PRICING, {
    method: 'lease_to_own',
    downPayment: 2_000_000,
    months: 48,
  })

  test.each(published.dueDates)('matches the due dates of $id', ({ start, following }) => {
    expect(
      buildSchedule(leaseQuote, start)
        .slice(0, following.length)
        .map(({ dueDate }) => dueDate),
    ).toEqual(following)
  })

  test('rows sum to financed plus profit', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        expect(sumAmounts(listAmounts(quote))).toBe(quote.financed + quote.profit)
      }),
    )
  })

  test('every row is positive', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        expect(Math.min(...listAmounts(quote))).toBeGreaterThan(0)
      }),
    )
  })

  test('the last row absorbs the rounding and clears the balance', () => {
    expect(buildSchedule(leaseQuote, '2027-01-10').slice(-2)).toEqual([
      { seq: 47, dueDate: '2030-12-10', amount: 151_188, balanceAfter: 151_164 },
      { seq: 48, dueDate: '2031-01-10', amount: 151_164, balanceAfter: 0 },
    ])
  })

  test('cash has one row on the start date', () => {
    expect(buildSchedule(createCashQuote(CAMRY, PRICING), '2027-01-10')).toEqual([
      { seq: 1, dueDate: '2027-01-10', amount: 7_750_000, balanceAfter: 0 },
    ])
  })
})

test.each([
  ['2027-03-06T19:59:59Z', 0, 'upcoming'],
  ['2027-03-06T20:00:00Z', 0, 'due'],
  ['2027-03-10T19:59:59Z', 0, 'due'],
  ['2027-03-10T20:00:00Z', 0, 'late'],
  ['2027-03-10T20:00:00Z', 99, 'late'],
  ['2027-03-10T20:00:00Z', 100, 'paid'],
])('at %s an installment of 100 due on 10 March with %i paid is %s', (instant, paid, expectedState) => {
  expect(getInstallmentState({ dueDate: '2027-03-10', amount: 100, paid }, getMuscatDate(new Date(instant)))).toBe(
    expectedState,
  )
})

describe('payments', () => {
  const installments = ['2027-01-10', '2027-02-10', '2027-03-10'].map((dueDate) => ({ dueDate, amount: 100, paid: 0 }))

  test('fill the oldest installment first', () => {
    expect(allocatePayments(installments, 130).map(({ paid }) => paid)).toEqual([100, 30, 0])
  })

  test('the next payment covers late and due installments', () => {
    expect(calculateBalance(allocatePayments(installments, 30), '2027-02-08')).toEqual({
      remaining: 270,
      nextPayment: 170,
      nextDueDate: '2027-01-10',
    })
  })

  test('the next payment is the next installment when nothing is due', () => {
    expect(calculateBalance(allocatePayments(installments, 130), '2027-01-15').nextPayment).toBe(70)
  })
})
