import { foldName } from './text'

export interface ColorName {
  en: string
  ar: string
}

const COLOR_SPELLINGS: [en: string, ar: string, ...aliases: string[]][] = [
  ['White', 'أبيض', 'بيضاء'],
  ['Pearl white', 'أبيض لؤلؤي', 'Pearl', 'لؤلؤي'],
  ['Black', 'أسود', 'سوداء'],
  ['Silver', 'فضي'],
  ['Grey', 'رمادي', 'Gray', 'رصاصي'],
  ['Blue', 'أزرق', 'زرقاء'],
  ['Navy', 'كحلي'],
  ['Red', 'أحمر', 'حمراء'],
  ['Maroon', 'عنابي'],
  ['Green', 'أخضر', 'خضراء'],
  ['Beige', 'بيج'],
  ['Gold', 'ذهبي'],
  ['Brown', 'بني'],
  ['Orange', 'برتقالي'],
  ['Yellow', 'أصفر', 'صفراء'],
]

const COLORS_BY_KEY = new Map(
  COLOR_SPELLINGS.flatMap((spellings) =>
    spellings.map((spelling) => [foldName(spelling), { en: spellings[0], ar: spellings[1] }] as const),
  ),
)

/** An uncommon color stays as typed in both languages. */
export const getColorName = (color: string): ColorName => COLORS_BY_KEY.get(foldName(color)) ?? { en: color, ar: color }
