import { useState } from 'react'

import type { QueryResult } from '@/components/QueryView'

/**
 * Withholds cached data until the backend has answered since mounting, then holds that answer.
 * A form that started from a cached copy would save outdated values over another user's changes.
 */
export const useFreshSnapshot = <Data>(
  query: QueryResult<Data> & { fulfilledTimeStamp?: number },
): QueryResult<Data> => {
  const [initialTimeStamp] = useState(query.fulfilledTimeStamp)
  const [snapshot, setSnapshot] = useState<Data>()
  if (snapshot === undefined && query.currentData !== undefined && query.fulfilledTimeStamp !== initialTimeStamp) {
    setSnapshot(query.currentData)
  }
  return { ...query, currentData: snapshot }
}
