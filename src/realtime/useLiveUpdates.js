import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { invalidateEntities } from '@/src/api/queries'
import { useAuth } from '@/src/context/AuthContext'
import { useServices } from '@/src/context/ServicesContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { openLiveConnection } from './liveConnection'

/** Refetches the queries whose entities change on the server. */
export function useLiveUpdates() {
  const { apiUrl, openWebSocket } = useServices()
  const { token } = useAuth()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return
    return openLiveConnection({
      apiUrl,
      openWebSocket,
      token,
      onChange: (entities) => invalidateEntities(queryClient, entities),
      onGap: () => queryClient.invalidateQueries(),
    })
  }, [apiUrl, isOnline, openWebSocket, queryClient, token])
}
