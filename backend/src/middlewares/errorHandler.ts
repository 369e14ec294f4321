import { ApiError } from '@qist/contract'
import type { ErrorRequestHandler } from 'express'

import { type Logger, toLogFields } from '@/config/logger'
import { getLanguage } from '@/middlewares/language'
import { isConnectionError } from '@/models/database'

const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) {
    return error
  }
  // Express and its body parser set `status` on errors that the client caused.
  const status = typeof error === 'object' && error !== null && 'status' in error ? Number(error.status) : 500
  if (status < 500) {
    return new ApiError(status === 413 ? 'body_too_large' : 'malformed_request')
  }
  return new ApiError(isConnectionError(error) ? 'database_unavailable' : 'internal_error')
}

export const createErrorHandler =
  (logger: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error)
      return
    }
    const apiError = toApiError(error)
    if (apiError.status >= 500) {
      // The query string is left out because a staff search can hold a phone number.
      logger.error('Request failed', { method: request.method, path: request.path, ...toLogFields(error) })
    }
    response.status(apiError.status).json({ error: apiError.toBody(getLanguage(request)) })
  }
