import {
  type Baisa,
  type BasisPoints,
  type CarName,
  decodeMoney,
  formatAmount,
  formatInteger,
  formatPercentNumber,
  getMuscatDate,
  getMuscatTime,
  type IsoDate,
} from '@qist/rules'
import type { Month } from 'date-fns'
import { ar } from 'date-fns/locale/ar'
import { enUS } from 'date-fns/locale/en-US'

import type { Language } from './translator'
import { vocabulary } from './vocabulary'

export interface CarTitle extends CarName {
  year: number
}

export interface Formatter {
  /** Takes baisa or the API's decimal string. */
  formatMoney: (amount: Baisa | string) => string
  formatPercent: (percent: BasisPoints) => string
  formatMonths: (count: number) => string
  formatMileage: (kilometers: number) => string
  formatPhone: (phone: string) => string
  formatDate: (date: IsoDate) => string
  /** Takes an ISO timestamp and shows Muscat time. */
  formatDateTime: (timestamp: string) => string
  formatCarName: (car: CarName) => string
  formatCarTitle: (car: CarTitle) => string
}

/** Keeps `text` left to right inside Arabic text. */
export const isolateLeftToRight = (text: string): string => `\u2066${text}\u2069`

const createFormatter = (language: Language): Formatter => {
  const t = vocabulary[language]
  const isArabic = language === 'ar'
  const isolateText = (text: string): string => (isArabic ? isolateLeftToRight(text) : text)
  const formatDate = (date: IsoDate): string => {
    const [year, month, day] = date.split('-')
    const monthIndex = (Number(month) - 1) as Month
    const monthName = isArabic
      ? ar.localize.month(monthIndex)
      : enUS.localize.month(monthIndex, { width: 'abbreviated' })
    return `${Number(day)} ${monthName} ${year}`
  }
  const formatCarName = (car: CarName): string =>
    (isArabic ? [car.makeAr, car.modelAr] : [car.make, car.model]).filter(Boolean).join(' ')
  // Without a right-to-left mark, the year joins a Latin model name and is displayed before it.
  const getYearSeparator = (car: CarName): string => (isArabic && /\w$/.test(car.modelAr ?? '') ? '\u200f ' : ' ')

  return {
    formatMoney: (amount) =>
      t('money', { amount: formatAmount(typeof amount === 'string' ? decodeMoney(amount) : amount) }),
    formatPercent: (percent) => isolateText(`${formatPercentNumber(percent)}%`),
    formatMonths: (count) => t('months', { count }),
    formatMileage: (kilometers) => t('kilometers', { distance: formatInteger(kilometers) }),
    formatPhone: (phone) => isolateText(`+968\u00a0${phone.slice(0, 4)}\u00a0${phone.slice(4)}`),
    formatDate,
    formatDateTime: (timestamp) =>
      `${formatDate(getMuscatDate(new Date(timestamp)))} · ${getMuscatTime(new Date(timestamp))}`,
    formatCarName,
    formatCarTitle: (car) => `${formatCarName(car)}${getYearSeparator(car)}${car.year}`,
  }
}

export const formatters: Record<Language, Formatter> = { ar: createFormatter('ar'), en: createFormatter('en') }
