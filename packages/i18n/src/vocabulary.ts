import { defineMessages } from './translator'

/** Domain terms that both the backend and the app display. Keys of enum values equal the values. */
export const vocabulary = defineMessages({
  currency: { en: 'OMR', ar: 'ر.ع.' },
  money: { en: 'OMR\u00a0%{amount}', ar: '%{amount}\u00a0ر.ع.' },
  kilometers: { en: '%{distance}\u00a0km', ar: '%{distance}\u00a0كم' },
  months: {
    en: { one: '1 month', other: '%{count} months' },
    ar: {
      zero: '0 شهر',
      one: 'شهر واحد',
      two: 'شهران',
      few: '%{count} أشهر',
      many: '%{count} شهرًا',
      other: '%{count} شهر',
    },
  },
  petrol: { en: 'Petrol', ar: 'بنزين' },
  diesel: { en: 'Diesel', ar: 'ديزل' },
  hybrid: { en: 'Hybrid', ar: 'هجين' },
  electric: { en: 'Electric', ar: 'كهرباء' },
  automatic: { en: 'Automatic', ar: 'أوتوماتيك' },
  manual: { en: 'Manual', ar: 'يدوي' },
})
