import { ApiError, type Endpoint } from '@qist/contract'
import type { RequestHandler } from 'express'

import { findSession } from '@/models/sessionModel'
import type { Services } from '@/services'

/** Checks the session, the role and the write limit, and sets `response.locals.session`. */
export const createAuthorizer =
  ({ database, clock, rateLimiters }: Services, endpoint: Endpoint): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]
    const session = token ? await findSession(database, token, clock.now()) : undefined
    if (!session) {
      throw new ApiError('unauthenticated')
    }
    if (endpoint.role === 'staff' && session.role !== 'staff') {
      throw new ApiError('forbidden')
    }
    if (endpoint.method !== 'GET' && session.role === 'customer') {
      await rateLimiters.customerWrites.consumePoint(session.userId)
    }
    response.locals.session = session
    next()
  }
