import { ApiError, type EndpointName, endpoints, parseRequest, type ResponseOf, type User } from '@qist/contract'

import type { ApiClient, CallOptions } from '../../mobile/services/apiClient'
import { accountHandlers } from './accountHandlers'
import { carHandlers } from './carHandlers'
import { purchaseHandlers } from './purchaseHandlers'
import { createFakeState, type FakeHandlers, type FakeState } from './state'

const handlers: FakeHandlers = { ...accountHandlers, ...carHandlers, ...purchaseHandlers }

const handleCall = <Name extends EndpointName>(
  state: FakeState,
  name: Name,
  request: unknown,
  options: CallOptions,
): ResponseOf<Name> => {
  const { role, input, output } = endpoints[name]
  const token = options.token ?? ''
  const user = state.usersByToken.get(token)
  if (role !== 'guest' && !user) {
    throw new ApiError('unauthenticated')
  }
  if (role === 'staff' && user?.role !== 'staff') {
    throw new ApiError('forbidden')
  }
  // Parsing copies the response, so that the app cannot freeze or change the fake's state.
  return output.parse(
    handlers[name]({ state, token, user: user as User, language: options.language }, parseRequest(input, request)),
  )
}

/** The API in memory, for tests of the app. It has no jobs, alert matching, limits or locking. */
export const createFakeApi = (): ApiClient & { state: FakeState } => {
  const state = createFakeState()
  return {
    state,
    resolvePhotoUrl: (photoUrl) => photoUrl,
    sendRequest: async (name, request, options) => {
      try {
        return { data: handleCall(state, name, request, options) }
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error
        }
        return { error: { ...error.toBody(options.language), status: error.status } }
      }
    },
  }
}
