import type { RequestOf } from '@qist/contract'
import type { Language } from '@qist/i18n'
import { reloadAppAsync } from 'expo'

import { applyLayoutDirection, isReloadRequired } from '@/services/layoutDirection'
import { accountApi } from '@/store/accountApi'
import { callApi } from '@/store/callApi'
import { setLanguage } from '@/store/preferencesSlice'
import { endSession, setPushDenied, startSession } from '@/store/sessionSlice'
import type { AppThunk } from '@/store/store'

/** Rejects with an `ApiFailure`. */
export const signIn =
  (request: RequestOf<'createSession'>): AppThunk<Promise<void>> =>
  async (dispatch, _, { tokenStore }) => {
    const { data, error } = await dispatch(callApi('createSession', request))
    if (error) {
      throw error
    }
    await tokenStore.saveToken(data.token)
    dispatch(accountApi.util.upsertQueryEntries([{ endpointName: 'getMe', arg: {}, value: data.user }]))
    dispatch(startSession(data.token))
  }

/** Clears the device at once, without waiting for the backend. */
export const signOut = (): AppThunk => (dispatch) => {
  void dispatch(callApi('deleteSession', {}))
  dispatch(endSession({ hasExpired: false }))
}

export const changeLanguage =
  (language: Language): AppThunk<Promise<void>> =>
  async (dispatch, _, { flushStorage }) => {
    dispatch(setLanguage(language))
    // The backend words these.
    dispatch(accountApi.util.invalidateTags(['Inbox', 'Purchases']))
    applyLayoutDirection(language)
    if (isReloadRequired(language)) {
      await flushStorage()
      await reloadAppAsync()
    }
  }

export const registerForPush =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { pushChannel }) => {
    if (!pushChannel) {
      return
    }
    const pushId = await pushChannel.register()
    dispatch(setPushDenied(pushId === null))
    if (pushId) {
      await dispatch(accountApi.endpoints.updateMe.initiate({ pushId }))
    }
  }
