import { type EndpointName, endpoints, type RequestOf, type ResponseOf } from '@qist/contract'
import { errorMessages } from '@qist/i18n'
import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'

import { type ApiResult, type CallOptions, isUnreachable } from '@/services/apiClient'
import type { AppServices } from '@/services/appServices'
import { type connectionSlice, setOffline } from '@/store/connectionSlice'
import type { preferencesSlice } from '@/store/preferencesSlice'
import { endSession, type sessionSlice } from '@/store/sessionSlice'

interface CallState {
  connection: ReturnType<typeof connectionSlice.reducer>
  preferences: ReturnType<typeof preferencesSlice.reducer>
  session: ReturnType<typeof sessionSlice.reducer>
}

export type CallDispatch = ThunkDispatch<CallState, AppServices, UnknownAction>

/** The thunk behind every API call. It tracks reachability, reports failures and ends the session on a 401. */
export const callApi =
  <Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
    options?: Partial<CallOptions>,
  ): ThunkAction<Promise<ApiResult<ResponseOf<Name>>>, CallState, AppServices, UnknownAction> =>
  async (dispatch, getState, services) => {
    const { language } = getState().preferences
    const token = endpoints[name].role === 'guest' ? null : getState().session.token
    const result = await services.api.sendRequest(name, request, { ...options, language, token })
    const { error } = result

    const wasOffline = getState().connection.isOffline
    const isOffline = isUnreachable(error)
    if (isOffline !== wasOffline) {
      dispatch(setOffline(isOffline))
    }
    // A 404 is an ordinary answer, and calls are expected to keep failing while offline.
    if (error && error.status !== 404 && !(isOffline && wasOffline)) {
      services.crashReporter.reportError(new Error(`API call ${name} failed: ${error.code} (${error.status})`))
    }

    if (token && token !== getState().session.token) {
      // The user signed out while this call was in flight.
      return { error: { status: 401, code: 'unauthenticated', message: errorMessages[language]('unauthenticated') } }
    }
    if (token && error?.status === 401) {
      dispatch(endSession({ hasExpired: true }))
    }
    return result
  }
