import { useState } from 'react'

/** Tracks the gesture apart from the query, so that a background refetch shows no indicator. */
export const usePullToRefresh = (
  refetch?: () => PromiseLike<unknown>,
): { refreshing: boolean; onRefresh: () => void } => {
  const [refreshing, setRefreshing] = useState(false)
  return {
    refreshing,
    onRefresh: async () => {
      setRefreshing(true)
      await refetch?.()
      setRefreshing(false)
    },
  }
}
