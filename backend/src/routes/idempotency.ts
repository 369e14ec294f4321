import { ApiError, type Endpoint } from '@qist/contract'
import type { Request } from 'express'

import type { SessionContext } from '@/controllers/controller'
import { claimIdempotencyKey, saveIdempotentResponse } from '@/models/idempotencyModel'
import { runInTransaction } from '@/services'

const MAX_KEY_LENGTH = 200

export const readIdempotencyKey = (request: Request, endpoint: Endpoint): string | undefined => {
  const key = endpoint.idempotencyKey && request.get('Idempotency-Key')
  if (key ? key.length > MAX_KEY_LENGTH : endpoint.idempotencyKey === 'required') {
    throw new ApiError('idempotency_key_required')
  }
  return key
}

/** The key commits with `operation`, so a refused or interrupted call does not use it up. */
export const runIdempotently = (
  context: SessionContext,
  key: string,
  request: object,
  operation: (scope: SessionContext) => Promise<object>,
): Promise<object | null> =>
  runInTransaction(context, async (scope) => {
    const userKey = { userId: scope.session.userId, key }
    // Keyed, because the request can hold a national ID.
    const requestHash = scope.dataKey.computeHmac(JSON.stringify(request))
    const earlierUse = await claimIdempotencyKey(scope.database, userKey, requestHash)
    if (earlierUse && earlierUse.requestHash !== requestHash) {
      throw new ApiError('idempotency_key_reused')
    }
    if (earlierUse) {
      return earlierUse.response
    }
    const response = await operation(scope)
    await saveIdempotentResponse(scope.database, userKey, response)
    return response
  })
