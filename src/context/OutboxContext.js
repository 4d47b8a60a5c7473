import { useQueryClient } from '@tanstack/react-query'
import { createContext, use, useEffect, useMemo } from 'react'
import { invalidateEntities } from '@/src/api/queries'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { useStoredState } from '@/src/hooks/useStoredState'
import { createOutbox, OUTBOX_KEY } from '@/src/offline/outbox'
import { useApi } from './AuthContext'

const RETRY_INTERVAL_MS = 30_000
const NO_ITEMS = []
const OutboxContext = createContext(null)

export function OutboxProvider({ children }) {
  const api = useApi()
  const storage = useMemberStorage()
  const queryClient = useQueryClient()
  const isOnline = useIsOnline()
  const outbox = useMemo(() => {
    const onSynced = (entities) => invalidateEntities(queryClient, entities)
    return createOutbox({ api, storage, onSynced })
  }, [api, queryClient, storage])

  useEffect(() => {
    if (!isOnline) return
    outbox.flush()
    const intervalId = setInterval(outbox.flush, RETRY_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isOnline, outbox])

  return <OutboxContext value={outbox}>{children}</OutboxContext>
}

/** @returns {ReturnType<typeof createOutbox>} */
export function useOutbox() {
  return use(OutboxContext)
}

export function useOutboxItems() {
  const [items] = useStoredState(OUTBOX_KEY, NO_ITEMS)
  return items
}
