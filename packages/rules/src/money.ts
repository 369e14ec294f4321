/** An integer amount. 1 OMR is 1,000 baisa. */
export type Baisa = number

/** An integer percentage in hundredths: 425 is 4.25%. */
export type BasisPoints = number

export const BAISA_PER_OMR = 1000
export const BASIS_POINTS_PER_WHOLE = 10_000

const MONEY_DECIMALS = 3
const PERCENT_DECIMALS = 2

/** The only rounding step for money. Exact for a non-negative safe integer `dividend`. */
export const divideHalfUp = (dividend: number, divisor: number): number => {
  if (!Number.isSafeInteger(dividend) || dividend < 0) {
    throw new RangeError(`dividend must be a non-negative safe integer, got ${dividend}`)
  }
  const remainder = dividend % divisor
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0)
}

export const applyPercent = (amount: Baisa, percent: BasisPoints): Baisa =>
  divideHalfUp(amount * percent, BASIS_POINTS_PER_WHOLE)

export const calculatePercent = (part: Baisa, whole: Baisa): BasisPoints =>
  divideHalfUp(part * BASIS_POINTS_PER_WHOLE, whole)

export const sumAmounts = (amounts: readonly Baisa[]): Baisa => amounts.reduce((sum, amount) => sum + amount, 0)

const decodeDecimal = (decimal: string, decimalCount: number): number => {
  const [whole = '', fraction = ''] = decimal.split('.')
  return Number(whole + fraction.padEnd(decimalCount, '0'))
}

const encodeDecimal = (value: number, decimalCount: number): string => {
  const digits = String(value).padStart(decimalCount + 1, '0')
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`
}

/** Decodes the API form, `"8000.000"`. User input goes through `parseMoney`. */
export const decodeMoney = (decimal: string): Baisa => decodeDecimal(decimal, MONEY_DECIMALS)

export const encodeMoney = (amount: Baisa): string => encodeDecimal(amount, MONEY_DECIMALS)

/** Decodes the API form, `"4.00"`. User input goes through `parsePercent`. */
export const decodePercent = (decimal: string): BasisPoints => decodeDecimal(decimal, PERCENT_DECIMALS)

export const encodePercent = (percent: BasisPoints): string => encodeDecimal(percent, PERCENT_DECIMALS)

export const formatInteger = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ',')

/** `8,000.000`, without the currency. */
export const formatAmount = (amount: Baisa): string => encodeMoney(amount).replace(/\B(?=(\d{3})+\.)/g, ',')

/** `4` or `4.5`, without trailing zeros or the percent sign. */
export const formatPercentNumber = (percent: BasisPoints): string => encodePercent(percent).replace(/\.?0{1,2}$/, '')
