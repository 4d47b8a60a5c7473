import { useTranslation } from 'react-i18next'
import { Banner } from './Banner'
import { EmptyState, ErrorState } from './EmptyState'
import { ListSkeleton } from './Skeleton'

/** The error, offline or loading state of a `query` that has no data. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }) {
  const { t } = useTranslation()
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offlineState.title')}
        message={t('offlineState.message')}
      />
    )
  }
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton
}

export function RefreshErrorBanner({ query }) {
  const { t } = useTranslation()
  return (
    <Banner
      tone="warning"
      message={t('refreshError')}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  )
}

/** Renders `children(data)` once the query has data, which stays visible during a refresh. */
export function QueryContent({ query, skeleton, children }) {
  const isNotFound = query.error?.status === 404
  if (query.data === undefined || isNotFound)
    return <QueryFallback query={query} skeleton={skeleton} />
  return (
    <>
      {query.isError && <RefreshErrorBanner query={query} />}
      {children(query.data)}
    </>
  )
}
