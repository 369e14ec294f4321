import { decodePricing } from '@qist/contract'
import type { Pricing } from '@qist/rules'
import { useMemo } from 'react'

import type { QueryResult } from '@/components/QueryView'
import { publicApi } from '@/store/publicApi'

export const usePricing = (): QueryResult<Pricing> => {
  const { currentData: settings, error, isFetching, refetch } = publicApi.useGetPricingQuery({})
  const currentData = useMemo(() => settings && decodePricing(settings), [settings])
  return { currentData, error, isFetching, refetch }
}
