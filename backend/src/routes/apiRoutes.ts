import {
  API_PREFIX,
  ApiError,
  type Endpoint,
  ENDPOINT_NAMES,
  type EndpointName,
  endpoints,
  parseRequest,
} from '@qist/contract'
import type { Express, RequestHandler } from 'express'

import { controllers } from '@/controllers'
import type { SessionContext } from '@/controllers/controller'
import { createAuthorizer } from '@/middlewares/authorize'
import { parseJsonBody, parsePhotoBody } from '@/middlewares/bodyParsers'
import { getLanguage } from '@/middlewares/language'
import { readIdempotencyKey, runIdempotently } from '@/routes/idempotency'
import type { Services } from '@/services'

const ROUTER_METHODS = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const

const createHandler = (services: Services, name: EndpointName): RequestHandler => {
  const endpoint: Endpoint = endpoints[name]
  // `endpoint.input` produces the input that this controller takes.
  const runController = controllers[name] as (context: SessionContext, input: unknown) => Promise<object>

  return async (request, response) => {
    const idempotencyKey = readIdempotencyKey(request, endpoint)
    const fields: object = endpoint.method === 'GET' ? request.query : request.body
    if (Array.isArray(fields)) {
      throw new ApiError('malformed_request')
    }
    const input: unknown = parseRequest(endpoint.input, { ...fields, ...request.params })
    const context: SessionContext = {
      ...services,
      language: getLanguage(request),
      getClientAddress: () => request.ip ?? '',
      // Undefined for a guest call, whose controller's type has no session.
      session: response.locals.session,
    }

    const result = idempotencyKey
      ? await runIdempotently(context, idempotencyKey, { name, input }, (scope) => runController(scope, input))
      : await runController(context, input)

    if (endpoint.role === 'staff' && endpoint.method !== 'GET') {
      services.logger.info('Staff action', { action: name, staffId: context.session.userId, id: request.params.id })
    }
    response
      .status(endpoint.status ?? 200)
      .set('Cache-Control', 'no-store')
      .json(result)
  }
}

/** Binds each call of the contract to its controller. The session is checked before the body is read. */
export const registerApiRoutes = (app: Express, services: Services): void => {
  for (const name of ENDPOINT_NAMES) {
    const endpoint: Endpoint = endpoints[name]
    const middlewares: RequestHandler[] = []
    if (endpoint.role !== 'guest') {
      middlewares.push(createAuthorizer(services, endpoint))
    }
    if (endpoint.method !== 'GET') {
      middlewares.push(endpoint.isMultipart ? parsePhotoBody : parseJsonBody)
    }
    app[ROUTER_METHODS[endpoint.method]](API_PREFIX + endpoint.path, ...middlewares, createHandler(services, name))
  }
}
