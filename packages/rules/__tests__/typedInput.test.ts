import {
  encodeMoney,
  encodePercent,
  formatPercentNumber,
  parseAlternativeMoney,
  parseDate,
  parseInteger,
  parseMoney,
  parseNationalId,
  parsePercent,
  parsePhone,
  parseRecipient,
  parseSignInCode,
  sanitizeText,
} from '../src'
import cases from './cases/typed-input.json'

test.each([...cases.money, ['.5', '0.500'], ['.', null], ['1,23,456', null], ['9'.repeat(400), null]])(
  'parseMoney(%j) is %j',
  (text, expected) => {
    const amount = parseMoney(text)
    expect(amount === null ? null : encodeMoney(amount)).toBe(expected)
  },
)

test.each(cases.percent)('parsePercent(%j) is %j', (text, expected) => {
  const percent = parsePercent(text)
  expect(percent === null ? null : encodePercent(percent)).toBe(expected)
})

test.each(cases.phone)('parsePhone(%j) is %j', (text, expected) => {
  expect(parsePhone(text)).toBe(expected)
})

test.each(cases.nationalId)('parseNationalId(%j) is %j', (text, expected) => {
  expect(parseNationalId(text)).toBe(expected)
})

test.each([
  ['2.000', 2_000_000],
  ['٢٫٠٠٠', 2_000_000],
  ['148,625', 148_625],
  ['2000', null],
  ['2,000.000', null],
])('parseAlternativeMoney(%j) is %j', (text, expected) => {
  expect(parseAlternativeMoney(text)).toBe(expected)
})

test.each([
  ['٣٨٬٠٠٠', 38_000],
  ['38 000', 38_000],
  ['38.000', null],
])('parseInteger(%j) is %j', (text, expected) => {
  expect(parseInteger(text)).toBe(expected)
})

test.each([
  ['٢٠٢٨/٢/٢٩', '2028-02-29'],
  ['2027-02-29', null],
  ['01/02/2027', null],
])('parseDate(%j) is %j', (text, expected) => {
  expect(parseDate(text)).toBe(expected)
})

test.each([
  ['\u200f Buyer@Example.TEST ', 'buyer@example.test'],
  ['a@example.test,b@example.test', undefined],
  ['a@example.test\nBcc: b@example.test', undefined],
])('parseRecipient(%j) has address %j', (text, expected) => {
  expect(parseRecipient(text)?.address).toBe(expected)
})

test('a sign-in code keeps its leading zero', () => {
  expect(parseSignInCode('٠١٢ ٣٤٥')).toBe('012345')
})

test('sanitizeText removes NUL and lone surrogates and keeps emoji and line breaks', () => {
  expect(sanitizeText(' a\u0000\ud800\n👍 ')).toBe('a\n👍')
})

test.each([
  [0, '0'],
  [5, '0.05'],
  [450, '4.5'],
  [2000, '20'],
  [10_000, '100'],
])('formatPercentNumber(%i) is %s', (percent, expected) => {
  expect(formatPercentNumber(percent)).toBe(expected)
})
