import type { EndpointName, Page, RequestOf, ResponseOf } from '@qist/contract'
import type {
  BaseQueryFn,
  EndpointBuilder,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query'

import type { ApiFailure } from '@/services/apiClient'
import { callApi, type CallDispatch } from '@/store/callApi'

interface CallArguments {
  name: EndpointName
  request: RequestOf<EndpointName>
  idempotencyKey?: string
}

type BaseQuery = BaseQueryFn<CallArguments, unknown, ApiFailure>

type ListEndpointName = { [Name in EndpointName]: ResponseOf<Name> extends Page<unknown> ? Name : never }[EndpointName]

type KeyedRequest<Name extends EndpointName> = RequestOf<Name> & { idempotencyKey?: string }

const baseQuery: BaseQuery = ({ name, request, idempotencyKey }, { dispatch }) =>
  (dispatch as CallDispatch)(callApi(name, request, { idempotencyKey }))

/** Cached data shows at once and is always revalidated. */
export const SHARED_API_OPTIONS = {
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
}

interface EndpointBuilders<Tag extends string, Path extends string> {
  buildQuery: <Name extends EndpointName>(
    name: Name,
    tags: Tag[],
  ) => QueryDefinition<RequestOf<Name>, BaseQuery, Tag, ResponseOf<Name>, Path>
  buildList: <Name extends ListEndpointName>(
    name: Name,
    tags: Tag[],
  ) => InfiniteQueryDefinition<RequestOf<Name>, string | null, BaseQuery, Tag, ResponseOf<Name>, Path>
  buildMutation: <Name extends EndpointName>(
    name: Name,
    tags: Tag[],
  ) => MutationDefinition<KeyedRequest<Name>, BaseQuery, Tag, ResponseOf<Name>, Path>
}

/** Defines RTK Query endpoints whose types come from the contract. */
export const createEndpointBuilders = <Tag extends string, Path extends string>(
  builder: EndpointBuilder<BaseQuery, Tag, Path>,
): EndpointBuilders<Tag, Path> => ({
  buildQuery: (name, providesTags) => builder.query({ query: (request) => ({ name, request }), providesTags }),
  buildList: (name, providesTags) =>
    builder.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null as string | null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({ name, request: { ...queryArg, cursor: pageParam } }),
      providesTags,
    }),
  buildMutation: (name, invalidatesTags) =>
    builder.mutation({
      query: ({ idempotencyKey, ...request }) => ({ name, request, idempotencyKey }),
      // A 409 also invalidates, because it means that the cached state is out of date.
      invalidatesTags: (_, error) => (!error || error.status === 409 ? invalidatesTags : []),
    }),
})
