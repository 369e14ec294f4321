import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'
import { describeFailure, isApiFailure, isNotFound, isUnreachable } from '@/services/apiClient'

export interface QueryResult<Data> {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  refetch: () => PromiseLike<unknown>
}

/** A spinner, or the failure with a retry. */
export const QueryStatus = ({ query: { error, isFetching, refetch } }: { query: QueryResult<unknown> }) => {
  const t = useTranslator(commonMessages)
  if (isFetching || !error) {
    return <ActivityIndicator aria-label={t('loading')} size="large" className="py-10" colorClassName="accent-accent" />
  }
  const failure = isApiFailure(error) ? error : undefined
  const isOffline = isUnreachable(error)
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      title={t(isOffline ? 'connectToContinue' : 'loadFailed')}
      body={isOffline ? t('unreachable') : failure && describeFailure(failure)}
    >
      <Button variant="secondary" label={t('retry')} onPress={refetch} />
    </EmptyState>
  )
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>
  children: (data: Data) => ReactNode
  notFound?: ReactNode
}

/** Cached data stays on screen when a refetch fails, unless the backend says that it is gone. */
export const QueryView = <Data,>({ query, children, notFound }: QueryViewProps<Data>) => {
  if (isNotFound(query.error)) {
    return notFound ?? <QueryStatus query={query} />
  }
  return query.currentData === undefined ? <QueryStatus query={query} /> : children(query.currentData)
}
