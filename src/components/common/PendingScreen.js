import { QueryFallback } from './QueryContent'
import { DetailSkeleton } from './Skeleton'
import { StatusScreen } from './StatusScreen'

/** The loading, error or offline state of a screen whose header and footer depend on `query`. */
export function PendingScreen({ title, navigation, query }) {
  return (
    <StatusScreen title={title} navigation={navigation}>
      <QueryFallback query={query} skeleton={<DetailSkeleton />} />
    </StatusScreen>
  )
}
