import type { UnknownAction } from '@reduxjs/toolkit'
import { type CombinedState, type EndpointDefinitions, type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query'
import { createTransform, REHYDRATE } from 'redux-persist'

interface CacheEntry {
  endpointName?: string
  data?: unknown
  fulfilledTimeStamp?: number
}

interface CacheState {
  queries: Record<string, CacheEntry>
}

const MAX_ENTRIES_BY_ENDPOINT = { listCars: 3, getCar: 50, getPricing: 1, listMakes: 1 }
const MAX_PAGES_PER_LIST = 3
// The list that the app opens with.
const UNFILTERED_LIST_KEY = 'listCars({"sort":"newest"})'

const truncateList = ({ pages, pageParams }: InfiniteData<unknown, unknown>): InfiniteData<unknown, unknown> => ({
  pages: pages.slice(0, MAX_PAGES_PER_LIST),
  pageParams: pageParams.slice(0, MAX_PAGES_PER_LIST),
})

/** An entry keeps its last data while a refetch is pending or has failed, so it is stored as fulfilled. */
const toStoredEntry = (entry: CacheEntry): object => ({
  ...entry,
  status: QueryStatus.fulfilled,
  error: undefined,
  data: entry.endpointName === 'listCars' ? truncateList(entry.data as InfiniteData<unknown, unknown>) : entry.data,
})

const getPriority = ([key, entry]: [string, CacheEntry]): number =>
  key === UNFILTERED_LIST_KEY ? Number.MAX_SAFE_INTEGER : (entry.fulfilledTimeStamp ?? 0)

const selectStoredQueries = ({ queries }: CacheState): object =>
  Object.fromEntries(
    Object.entries(MAX_ENTRIES_BY_ENDPOINT).flatMap(([endpointName, maxEntries]) =>
      Object.entries(queries)
        .filter(([, entry]) => entry.endpointName === endpointName && entry.data !== undefined)
        .sort((first, second) => getPriority(second) - getPriority(first))
        .slice(0, maxEntries)
        .map(([key, entry]) => [key, toStoredEntry(entry)]),
    ),
  )

export const offlineCacheTransform = createTransform<CacheState, object>(
  (state) => ({ queries: selectStoredQueries(state), mutations: {}, provided: { tags: {}, keys: {} } }),
  null,
  { whitelist: ['publicApi'] },
)

export const extractOfflineCache = <Definitions extends EndpointDefinitions, Tag extends string>(
  action: UnknownAction,
): CombinedState<Definitions, Tag, 'publicApi'> | undefined =>
  action.type === REHYDRATE
    ? (action.payload as { publicApi?: CombinedState<Definitions, Tag, 'publicApi'> } | undefined)?.publicApi
    : undefined
