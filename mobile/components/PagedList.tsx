import type { Page } from '@qist/contract'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from 'react'
import { View } from 'react-native'

import { ActiveWhileDisplayed } from '@/components/ActiveWhileDisplayed'
import { Button } from '@/components/Button'
import { PageColumn, useBottomInset } from '@/components/PageColumn'
import { type QueryResult, QueryStatus } from '@/components/QueryView'
import { usePullToRefresh } from '@/components/usePullToRefresh'
import { commonMessages } from '@/lang/commonMessages'
import { useTranslator } from '@/lang/language'

export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  originalArgs?: unknown
  hasNextPage: boolean
  fetchNextPage: () => unknown
}

interface PagedListProps<Item> {
  query: PagedQueryResult<Item>
  renderItem: (item: Item) => ReactNode
  emptyState: ReactElement
  header?: ReactNode
}

// New items belong at the top, where FlashList would otherwise scroll them out of view.
const UNANCHORED = { disabled: true }

export const PagedList = <Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>) => {
  const { currentData, hasNextPage, isFetching, error } = query
  const bottomInset = useBottomInset()
  const pullToRefresh = usePullToRefresh(query.refetch)
  // An item whose sort value changes between two pages appears in both.
  const items = useMemo(
    () => [...new Map(currentData?.pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
    [currentData],
  )

  const listRef = useRef<FlashListRef<Item>>(null)
  const requestKey = JSON.stringify(query.originalArgs)
  useEffect(() => {
    listRef.current?.scrollToTop()
  }, [requestKey])

  return (
    <ActiveWhileDisplayed>
      <FlashList
        ref={listRef}
        {...pullToRefresh}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <PageColumn className="px-4 pb-3">{renderItem(item)}</PageColumn>}
        ListHeaderComponent={<PageColumn className={`gap-3 px-4 pt-4 ${header ? 'pb-3' : ''}`}>{header}</PageColumn>}
        ListEmptyComponent={currentData ? emptyState : <QueryStatus query={query} />}
        ListFooterComponent={
          <View style={{ paddingBottom: bottomInset }}>
            {hasNextPage && items.length > 0 && <NextPageStatus query={query} />}
          </View>
        }
        onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage()}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
      />
    </ActiveWhileDisplayed>
  )
}

/** The button covers a page that failed, or whose turn came while a refetch was running. */
const NextPageStatus = ({ query }: { query: PagedQueryResult<unknown> }) => {
  const t = useTranslator(commonMessages)
  return (
    <Button
      variant="link"
      className="mb-3"
      label={t('loadMore')}
      isBusy={query.isFetching}
      onPress={query.fetchNextPage}
    />
  )
}
