import { describeFieldError, errorMessages, type FieldErrorCode, type Language } from '@qist/i18n'

import type { QuoteJson } from './schemas/application'

export type ErrorCode = keyof typeof errorMessages.messages

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_input: 400,
  malformed_request: 400,
  idempotency_key_required: 400,
  invalid_photo: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  idempotency_key_reused: 409,
  quote_changed: 409,
  duplicate_application: 409,
  car_unavailable: 409,
  car_held: 409,
  pricing_not_set: 409,
  photo_required: 409,
  invalid_transition: 409,
  application_limit: 409,
  alert_limit: 409,
  favorite_limit: 409,
  duplicate_alert: 409,
  payment_over_balance: 409,
  payment_already_reversed: 409,
  contract_completed: 409,
  deletion_pending: 409,
  deletion_not_requested: 409,
  body_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  sender_unavailable: 503,
  database_unavailable: 503,
}

/** The `error` member of a failed response. */
export interface ErrorBody {
  code: ErrorCode
  message: string
  fields?: Record<string, string>
  /** The current figures, with `quote_changed`. */
  quote?: QuoteJson
  /** The open application, with `duplicate_application`. */
  applicationId?: string
}

interface ErrorDetails extends Pick<ErrorBody, 'quote' | 'applicationId'> {
  describeFields?: (language: Language) => Record<string, string>
}

/** A refusal that a handler throws. It is worded when the response is written. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly status: number
  private readonly details: ErrorDetails

  constructor(code: ErrorCode, details: ErrorDetails = {}) {
    super(code)
    this.code = code
    this.status = STATUS_BY_ERROR_CODE[code]
    this.details = details
  }

  toBody(language: Language): ErrorBody {
    const { describeFields, ...extras } = this.details
    return {
      code: this.code,
      message: errorMessages[language](this.code),
      fields: describeFields?.(language),
      ...extras,
    }
  }
}

export const createFieldError = (fieldName: string, code: FieldErrorCode): ApiError =>
  new ApiError('invalid_input', { describeFields: (language) => ({ [fieldName]: describeFieldError(code, language) }) })

export const requireFound = <Value>(value: Value | null | undefined): Value => {
  if (value === undefined || value === null) {
    throw new ApiError('not_found')
  }
  return value
}

/** Another user's record is reported as missing, so that its existence stays private. */
export const requireOwned = <Value extends { userId: string }>(value: Value | undefined, userId: string): Value =>
  requireFound(value?.userId === userId ? value : undefined)
