import { CardList } from './CardList'
import { QueryFallback, RefreshErrorBanner } from './QueryContent'

const NO_ITEMS = []

export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) query.fetchNextPage()
}

/** A `CardList` over a `useApiList` query, with its loading, error and offline states. */
export function PagedList({
  query,
  items = query.data ?? NO_ITEMS,
  header,
  emptyState,
  ...listProps
}) {
  const hasRefreshError = query.isError && query.data !== undefined
  const fullHeader = (hasRefreshError || header) && (
    <>
      {hasRefreshError && <RefreshErrorBanner query={query} />}
      {header}
    </>
  )
  return (
    <CardList
      items={items}
      header={fullHeader}
      emptyState={query.data ? emptyState : <QueryFallback query={query} />}
      isLoadingMore={query.isFetchingNextPage}
      onEndReached={() => loadNextPage(query)}
      onRefresh={query.refetch}
      {...listProps}
    />
  )
}
