import { Stack } from 'expo-router'
import { useCatalog } from '@/src/api/catalog'
import { canOpenRoute } from '@/src/config/permissions'
import { useAuth } from '@/src/context/AuthContext'
import { CacheProvider } from '@/src/context/CacheContext'
import { OutboxProvider } from '@/src/context/OutboxContext'
import { SessionProvider } from '@/src/context/SessionContext'
import { ShiftProvider } from '@/src/context/ShiftContext'
import { getAccessKey } from '@/src/offline/storage'
import { useLiveUpdates } from '@/src/realtime/useLiveUpdates'
import { HomeRedirect } from './HomeRedirect'

export function MemberLayout() {
  const { session } = useAuth()
  if (!session) return null
  const accessKey = getAccessKey(session)
  const guardScreen = ({ route, children }) =>
    canOpenRoute(session.member.role, route.name) ? children : <HomeRedirect />

  // The key discards all cached data when the member's role or scope changes.
  return (
    <CacheProvider key={accessKey} accessKey={accessKey}>
      <SessionProvider session={session}>
        <OutboxProvider>
          <BackgroundSync />
          <ShiftProvider>
            <Stack screenOptions={{ headerShown: false }} screenLayout={guardScreen} />
          </ShiftProvider>
        </OutboxProvider>
      </SessionProvider>
    </CacheProvider>
  )
}

/** Work that runs on every screen while the member is signed in. */
function BackgroundSync() {
  useCatalog()
  useLiveUpdates()
  return null
}
