import { describeTermsError } from '@qist/i18n'
import {
  calculateCarTotal,
  type CarCosts,
  createQuote,
  decodeMoney,
  type Pricing,
  type Terms,
  validateTerms,
} from '@qist/rules'

import { ApiError } from './apiError'
import { encodeQuote } from './codecs'
import type { ApplicationInput, QuoteJson } from './schemas/application'

const decodeTerms = (input: ApplicationInput): Terms =>
  input.method === 'cash'
    ? { method: 'cash' }
    : { method: input.method, downPayment: decodeMoney(input.downPaymentOMR), months: input.months }

/** Prices the applicant's terms again. Throws if they are invalid or if a figure in `input` is out of date. */
export const verifyQuote = (input: ApplicationInput, costs: CarCosts, pricing: Pricing): QuoteJson => {
  const terms = decodeTerms(input)
  const termsError = validateTerms(calculateCarTotal(costs), pricing, terms)
  if (termsError) {
    const fieldName = termsError.code === 'months_not_allowed' ? 'months' : 'downPaymentOMR'
    throw new ApiError('invalid_input', {
      describeFields: (language) => ({ [fieldName]: describeTermsError(termsError, language) }),
    })
  }

  const quote = encodeQuote(createQuote(costs, pricing, terms))
  const displayedFigures: Record<string, unknown> = input
  const hasChanged = Object.entries(quote).some(([name, value]) => (displayedFigures[name] ?? value) !== value)
  if (hasChanged) {
    throw new ApiError('quote_changed', { quote })
  }
  return quote
}
