import { buildCatalogIndex, foldName, getColorName, resolveSearchText } from '../src'

const createName = (name, nameAr, ...aliases) => ({ name, nameAr, aliases })

const index = buildCatalogIndex([
  {
    ...createName('Toyota', 'تويوتا'),
    models: [createName('Camry', 'كامري'), createName('Land Cruiser', 'لاند كروزر')],
  },
  { ...createName('Land Rover', 'لاند روفر'), models: [createName('Defender', 'ديفندر')] },
  { ...createName('Lexus', 'لكزس'), models: [createName('RX', 'RX')] },
  { ...createName('MG', 'ام جي'), models: [createName('RX5', 'RX5')] },
])

test.each([
  ['TOYOTA ', 'toyota'],
  ['X-Trail', 'x trail'],
  ['تـويُوتا', 'تويوتا'],
  ['إم جى', 'ام جي'],
  ['آلتيمة', 'التيمه'],
  ['Citroën', 'citroen'],
  ['راف ٤', 'راف4'],
])('%s and %s fold to one key', (first, second) => {
  expect(foldName(first)).toBe(foldName(second))
})

test.each([
  ['كامري', { make: 'Toyota', model: 'Camry' }],
  ['camry toyota', { make: 'Toyota', model: 'Camry' }],
  ['toyo', { make: 'Toyota', model: null }],
  ['Land Rover', { make: 'Land Rover', model: null }],
  ['rx', { make: 'Lexus', model: 'RX' }],
  ['لاند', null],
  ['tractor', null],
])('resolveSearchText(%j) is %j', (text, expected) => {
  expect(resolveSearchText(index, text)).toEqual(expected)
})

test('a common color has a name in both languages', () => {
  expect(getColorName('ابيض')).toEqual({ en: 'White', ar: 'أبيض' })
})

test('an uncommon color stays as typed', () => {
  expect(getColorName('Desert Sand')).toEqual({ en: 'Desert Sand', ar: 'Desert Sand' })
})
