import * as i18n from '@qist/i18n'

import { getReleaseApiUrl } from '@/config/environment'
import { convertFiltersToAlert } from '@/screens/alerts/alertFromFilters'

import { createFakeState } from '../../dev/fakeApi/state'
import * as appCatalogs from './support/catalogs'

describe('wording', () => {
  const messages = Object.values({ ...i18n, ...appCatalogs }).flatMap((catalog) =>
    Object.values(catalog.messages ?? {}),
  )
  const listPlaceholders = (text) => String((text.other ?? text).match(/%\{\w+\}/g)?.sort())

  test('both languages use the same placeholders', () => {
    expect(messages.length).toBeGreaterThan(400)
    expect(messages.filter(({ ar, en }) => listPlaceholders(ar) !== listPlaceholders(en))).toEqual([])
  })

  test('every Arabic message is in Arabic', () => {
    const isUntranslated = (text) => /[a-z]/i.test(text.replace(/%\{\w+\}/g, '')) && !/[\u0621-\u064a]/.test(text)
    expect(messages.filter(({ ar }) => isUntranslated(ar.other ?? ar))).toEqual([])
  })

  test('the cost of financing is never called interest', () => {
    expect(JSON.stringify(messages)).not.toMatch(/interest|فائدة|فوائد/i)
  })
})

describe('the release API address', () => {
  test.each(['https://api.example.test', 'http://127.0.0.1:4000', 'http://localhost:4000'])('may be %s', (url) => {
    expect(getReleaseApiUrl(url)).toBe(url)
  })

  test.each([
    'http://api.example.test',
    'http://localhost.example.test',
    'http://localhost@example.test',
    'example.test',
  ])('may not be %s', (url) => {
    expect(() => getReleaseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL')
  })
})

test.each([
  [{ q: 'كامري' }, { make: 'Toyota', model: 'Camry' }, []],
  [{ q: 'tractor', maxMonthlyOMR: '100.000' }, {}, ['q', 'maxMonthlyOMR']],
  [{ q: 'camry', make: 'Hyundai' }, { make: 'Hyundai' }, ['q']],
])('the filters %j become an alert for %j without %j', (filters, criteria, droppedFilters) => {
  expect(convertFiltersToAlert(filters, createFakeState().catalog)).toMatchObject({ criteria, droppedFilters })
})
