import { type IsoDate, isCalendarDate } from './calendar'
import {
  BAISA_PER_OMR,
  BASIS_POINTS_PER_WHOLE,
  type Baisa,
  type BasisPoints,
  decodeMoney,
  decodePercent,
} from './money'
import { compactInput } from './text'

// Every parser returns null for input that it cannot read unambiguously.

export interface Recipient {
  channel: 'sms' | 'email'
  /** An 8-digit phone number or a lowercase e-mail address. */
  address: string
}

const CURRENCY = String.raw`omr|r\.?o\.?|rials?|ر\.?ع\.?|ريال(?:ات)?(?:عماني)?|﷼`
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'i')
const GROUPED_DECIMAL = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/
const COMMA_DECIMAL = /^\d+,\d{1,2}$/
const EMAIL_ADDRESS = /^[a-z0-9_%+'-]+(\.[a-z0-9_%+'-]+)*@[a-z0-9-]+(\.[a-z0-9-]+)+$/
const MAX_EMAIL_LENGTH = 254

const normalizeSeparators = (text: string): string => compactInput(text).replace(/٫/g, '.').replace(/[٬،]/g, ',')

const normalizeMoney = (text: string): string => normalizeSeparators(text).replace(CURRENCY_AFFIX, '')

const resolveCommas = (text: string): string => {
  if (GROUPED_DECIMAL.test(text)) {
    return text.replace(/,/g, '')
  }
  return COMMA_DECIMAL.test(text) ? text.replace(',', '.') : text
}

export const parseMoney = (text: string): Baisa | null => {
  const decimal = resolveCommas(normalizeMoney(text))
  return /^(\d{1,12}(\.\d{0,3})?|\.\d{1,3})$/.test(decimal) ? decodeMoney(decimal) : null
}

/** Returns the other reading of `2.000` or `2,000`, which differ by a factor of 1,000, or null if `text` has none. */
export const parseAlternativeMoney = (text: string): Baisa | null => {
  const match = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(normalizeMoney(text))
  if (!match) {
    return null
  }
  const [, leadingDigits, separator, trailingDigits] = match
  const digits = Number(`${leadingDigits}${trailingDigits}`)
  return separator === '.' ? digits * BAISA_PER_OMR : digits
}

export const parsePercent = (text: string): BasisPoints | null => {
  const decimal = resolveCommas(normalizeSeparators(text).replace(/^[%٪]|[%٪]$/, ''))
  if (!/^(\d{1,3}(\.\d{0,2})?|\.\d{1,2})$/.test(decimal)) {
    return null
  }
  const percent = decodePercent(decimal)
  return percent <= BASIS_POINTS_PER_WHOLE ? percent : null
}

export const parseInteger = (text: string): number | null => {
  const digits = resolveCommas(normalizeSeparators(text))
  return /^\d{1,15}$/.test(digits) ? Number(digits) : null
}

/** Returns the 8 national digits of an Omani mobile, landline or toll-free number. */
export const parseBusinessPhone = (text: string): string | null => {
  const digits = compactInput(text).replace(/[()\u2010-\u2015-]/g, '')
  return /^(?:\+968|00968|968)?([2789]\d{7})$/.exec(digits)?.[1] ?? null
}

/** Returns the 8 national digits of an Omani mobile number. */
export const parsePhone = (text: string): string | null => {
  const phone = parseBusinessPhone(text)
  return phone !== null && /^[79]/.test(phone) ? phone : null
}

export const toInternationalPhone = (phone: string): string => `+968${phone}`

export const parseNationalId = (text: string): string | null => /^\d{8,9}$/.exec(compactInput(text))?.[0] ?? null

export const maskNationalId = (nationalId: string): string => nationalId.slice(-3).padStart(nationalId.length, '•')

export const parseSignInCode = (text: string): string | null => /^\d{6}$/.exec(compactInput(text))?.[0] ?? null

export const parseRecipient = (text: string): Recipient | null => {
  const phone = parsePhone(text)
  if (phone) {
    return { channel: 'sms', address: phone }
  }
  const address = compactInput(text).toLowerCase()
  return address.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(address) ? { channel: 'email', address } : null
}

/** Reads year-first dates only, because `01/02/2027` is ambiguous. */
export const parseDate = (text: string): IsoDate | null => {
  const [, year, month, day] = /^(20\d\d)[-/.](\d{1,2})[-/.](\d{1,2})$/.exec(compactInput(text)) ?? []
  if (!year || !month || !day) {
    return null
  }
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return isCalendarDate(date) ? date : null
}
