import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit'

import type { AppServices } from '@/services/appServices'
import { accountApi } from '@/store/accountApi'
import { publicApi } from '@/store/publicApi'
import { endSession } from '@/store/sessionSlice'
import { staffApi } from '@/store/staffApi'

const { endpoints } = staffApi

const affectsPublicData = isAnyOf(
  endpoints.createApplication.matchRejected,
  ...[
    endpoints.savePricing,
    endpoints.createCar,
    endpoints.updateCar,
    endpoints.changeApplicationStatus,
    endpoints.createContract,
    endpoints.saveMyReview,
    endpoints.deleteMyReview,
    endpoints.moderateReview,
  ].map((endpoint) => endpoint.matchFulfilled),
)

export const createListeners = ({ tokenStore }: AppServices): Middleware => {
  const { middleware, startListening } = createListenerMiddleware()
  startListening({
    actionCreator: endSession,
    effect: async (_, { dispatch }) => {
      dispatch(accountApi.util.resetApiState())
      await tokenStore.clearToken()
    },
  })
  startListening({
    matcher: affectsPublicData,
    effect: (_, { dispatch }) => {
      dispatch(publicApi.util.invalidateTags(['Cars', 'Pricing', 'Reviews']))
    },
  })
  return middleware
}
