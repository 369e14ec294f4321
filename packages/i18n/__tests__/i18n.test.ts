import { LIMITS, parseMoney, parsePercent, parsePhone } from '@qist/rules'
import fc from 'fast-check'

import { defineMessages, describeAlert, describeFieldError, formatters, LANGUAGES } from '../src'

fc.configureGlobal({ seed: 968, numRuns: 500 })

describe.each(LANGUAGES)('printed values parse back in %s', (language) => {
  const { formatMoney, formatPercent, formatPhone } = formatters[language]

  test('amounts', () => {
    fc.assert(
      fc.property(
        fc.maxSafeNat().map((value) => value % LIMITS.total),
        (amount) => {
          expect(parseMoney(formatMoney(amount))).toBe(amount)
        },
      ),
    )
  })

  test('percentages', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (percent) => {
        expect(parsePercent(formatPercent(percent))).toBe(percent)
      }),
    )
  })

  test('phone numbers', () => {
    expect(parsePhone(formatPhone('96812345'))).toBe('96812345')
  })
})

test.each([
  [0, '0 شهر'],
  [1, 'شهر واحد'],
  [2, 'شهران'],
  [6, '6 أشهر'],
  [48, '48 شهرًا'],
  [102, '102 شهر'],
  [108, '108 أشهر'],
])('%i months in Arabic is %s', (count, expected) => {
  expect(formatters.ar.formatMonths(count)).toBe(expected)
})

test('a timestamp is shown in Muscat time', () => {
  expect(formatters.en.formatDateTime('2027-03-10T20:05:00Z')).toBe('11 Mar 2027 · 00:05')
})

test('a placeholder inside user text is not expanded', () => {
  const t = defineMessages({ pair: { en: '%{first} %{second}', ar: '' } }).en
  expect(t('pair', { first: '%{second} $&', second: 'b' })).toBe('%{second} $& b')
})

test('an unknown field error has a generic message', () => {
  expect(describeFieldError('constructor', 'en')).toBe('This value is not valid')
})

describe('describeAlert', () => {
  const anyCar = {
    make: null,
    makeAr: null,
    model: null,
    modelAr: null,
    yearFrom: null,
    yearTo: null,
    maxPrice: null,
    fuel: null,
  }
  const toyota = { make: 'Toyota', makeAr: 'تويوتا', yearFrom: 2020, maxPrice: 7_000_000 }

  test.each([
    ['en', {}, 'Any car'],
    ['en', toyota, 'Any Toyota from 2020 onward, up to OMR\u00a07,000.000'],
    ['ar', toyota, 'أي سيارة تويوتا من 2020 فأحدث، بسعر لا يتجاوز 7,000.000\u00a0ر.ع.'],
    ['en', { fuel: 'electric', yearFrom: 2021, yearTo: 2024 }, 'Any electric car from 2021 to 2024'],
  ])('in %s reads %j as a sentence', (language, criteria, expected) => {
    expect(describeAlert({ ...anyCar, ...criteria }, language)).toBe(expected)
  })
})
