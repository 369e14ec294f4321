import { createApi } from '@reduxjs/toolkit/query/react'

import { createEndpointBuilders, SHARED_API_OPTIONS } from '@/store/endpointBuilders'
import { extractOfflineCache } from '@/store/offlineCache'

const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60

/** Guest calls. Part of this cache is persisted for offline use. */
export const publicApi = createApi({
  ...SHARED_API_OPTIONS,
  reducerPath: 'publicApi',
  tagTypes: ['Cars', 'Pricing', 'Reviews'],
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  extractRehydrationInfo: extractOfflineCache,
  endpoints: (builder) => {
    const { buildQuery, buildList } = createEndpointBuilders(builder)
    return {
      listCars: buildList('listCars', ['Cars', 'Pricing']),
      getCarPage: buildQuery('listCars', ['Cars', 'Pricing']),
      getCar: buildQuery('getCar', ['Cars']),
      listMakes: buildQuery('listMakes', ['Cars']),
      getPricing: buildQuery('getPricing', ['Pricing']),
      listReviews: buildList('listReviews', ['Reviews']),
      getSignInChannels: buildQuery('getSignInChannels', []),
    }
  },
})
