import type { FieldErrorCode } from '@qist/i18n'
import {
  type AmountRange,
  type BasisPoints,
  encodeMoney,
  encodePercent,
  foldName,
  formatAmount,
  formatPercentNumber,
  isInRange,
  LIMITS,
  parseAlternativeMoney,
  parseBusinessPhone,
  parseDate,
  parseInteger,
  parseMoney,
  parseNationalId,
  parsePercent,
  parsePhone,
  parseRecipient,
  parseSignInCode,
  sanitizeLine,
  sanitizeText,
} from '@qist/rules'
import { z } from 'zod/v3'

// Input fields for both the app's forms and the backend. Each outputs a canonical value that it also accepts.

type TextField<Output = string> = z.ZodType<Output, z.ZodTypeDef, string>

type OptionalField<Schema extends z.ZodTypeAny> = z.ZodType<
  z.output<Schema> | null | undefined,
  z.ZodTypeDef,
  z.input<Schema> | null | undefined
>

export const addFieldError = (context: z.RefinementCtx, code: FieldErrorCode, fieldName?: string): never => {
  // `fatal` keeps later refinements from running on a value that failed to parse.
  context.addIssue({ code: 'custom', message: code, path: fieldName ? [fieldName] : [], fatal: true })
  return z.NEVER
}

const createParsedField = (parse: (text: string) => string | null | undefined, code: FieldErrorCode): TextField =>
  z.string().transform((text, context) => parse(text) ?? addFieldError(context, code))

const isBlank = (value: unknown): boolean => typeof value === 'string' && sanitizeText(value) === ''

/** Blank text becomes null, which clears a stored value. Undefined leaves it unchanged. */
export const makeOptional = <Schema extends z.ZodTypeAny>(schema: Schema): OptionalField<Schema> =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional()

export const createMoneyField = (range: AmountRange): TextField =>
  z.string().transform((text, context) => {
    const amount = parseMoney(text)
    if (amount === null) {
      return addFieldError(context, 'invalid_money')
    }
    if (isInRange(amount, range)) {
      return encodeMoney(amount)
    }
    const alternative = parseAlternativeMoney(text)
    if (alternative !== null && isInRange(alternative, range)) {
      return addFieldError(context, `misread_money:${formatAmount(alternative)}`)
    }
    return amount < range.min
      ? addFieldError(context, `too_low:${formatAmount(range.min)}`)
      : addFieldError(context, `too_high:${formatAmount(range.max)}`)
  })

export const createPercentField = (max: BasisPoints): TextField =>
  z.string().transform((text, context) => {
    const value = parsePercent(text)
    if (value === null) {
      return addFieldError(context, 'invalid_percent')
    }
    return value > max ? addFieldError(context, `too_high:${formatPercentNumber(max)}`) : encodePercent(value)
  })

export const createIntegerField = (min: number, max: number): z.ZodType<number, z.ZodTypeDef, number | string> =>
  z.union([z.string(), z.number()], { message: 'invalid_integer' }).transform((input, context) => {
    const value = parseInteger(String(input))
    if (value === null) {
      return addFieldError(context, 'invalid_integer')
    }
    if (value < min) {
      return addFieldError(context, `too_low:${min}`)
    }
    return value > max ? addFieldError(context, `too_high:${max}`) : value
  })

const createTextField = (sanitize: (text: string) => string, maxLength: number): TextField =>
  z.string().transform((input, context) => {
    const text = sanitize(input)
    if (text === '') {
      return addFieldError(context, 'required')
    }
    return [...text].length > maxLength ? addFieldError(context, `too_long:${maxLength}`) : text
  })

export const createLineField = (maxLength: number): TextField => createTextField(sanitizeLine, maxLength)

export const createParagraphField = (maxLength: number): TextField => createTextField(sanitizeText, maxLength)

export const createListField = <Item extends z.ZodTypeAny>(item: Item, maxLength: number): z.ZodArray<Item> =>
  z.array(item).max(maxLength, `too_many:${maxLength}`)

export const id = z.string().regex(/^[1-9]\d{0,14}$/)
export const fullName = createLineField(100)
export const searchText = makeOptional(createLineField(100))
export const carName = createLineField(40).refine((name) => foldName(name) !== '', 'invalid')
export const reason = createParagraphField(500)
export const price = createMoneyField({ min: 1, max: LIMITS.price })
export const fee = createMoneyField({ min: 0, max: LIMITS.fee })
export const year = createIntegerField(LIMITS.minYear, LIMITS.maxYear)
export const date = createParsedField(parseDate, 'invalid_date')
export const phone = createParsedField(parsePhone, 'invalid_phone')
export const businessPhone = createParsedField(parseBusinessPhone, 'invalid_business_phone')
export const nationalId = createParsedField(parseNationalId, 'invalid_national_id')
export const signInCode = createParsedField(parseSignInCode, 'invalid_code')
export const recipient = createParsedField((text) => parseRecipient(text)?.address, 'invalid_recipient')
