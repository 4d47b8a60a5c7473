import { Header } from './Header'
import { QueryFallback } from './QueryContent'
import { Screen, ScreenContent } from './Screen'
import { DetailSkeleton } from './Skeleton'

/** The loading, error or offline state of a screen whose header and footer depend on `query`. */
export function PendingScreen({ title, navigation, query }) {
  return (
    <Screen header={<Header title={title} navigation={navigation} />}>
      <ScreenContent>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScreenContent>
    </Screen>
  )
}
