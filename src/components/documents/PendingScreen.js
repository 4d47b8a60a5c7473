import {
  DetailSkeleton,
  Header,
  QueryFallback,
  Screen,
  ScreenContent,
} from '@/src/components/common'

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
