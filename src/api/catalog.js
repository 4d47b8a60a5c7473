import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useApi } from '@/src/context/AuthContext'
import { useCacheStorage } from '@/src/context/CacheContext'
import { useOutbox, useOutboxItems } from '@/src/context/OutboxContext'
import { useSession } from '@/src/context/SessionContext'
import { addSearchText, EMPTY_CATALOG, fetchCurrentCatalog } from '@/src/offline/catalog'
import { useApiMutation } from './queries'

const STORAGE_KEY = 'catalog'

/**
 * The catalog stored on the phone: `data` is `{ products, contacts, taxRates, priceOverrides }`,
 * inactive records included. It is available offline, and a refetch asks only for what changed.
 */
export function useCatalog() {
  const api = useApi()
  const cacheStorage = useCacheStorage()
  const { can } = useSession()
  return useQuery({
    queryKey: ['/catalog/changes'],
    queryFn: async ({ client, queryKey }) => {
      const storedCatalog = client.getQueryData(queryKey)
      const catalog = await fetchCurrentCatalog(api, storedCatalog ?? EMPTY_CATALOG)
      if (catalog !== storedCatalog) cacheStorage.write(STORAGE_KEY, catalog)
      return catalog
    },
    initialData: () => cacheStorage.read(STORAGE_KEY) ?? undefined,
    initialDataUpdatedAt: 0,
    enabled: can('sell'),
    structuralSharing: false,
    gcTime: Infinity,
    meta: { entities: ['product', 'tax_rate', 'price_override', 'contact'] },
  })
}

/** The stored contacts, after the new ones that still wait in the outbox. */
export function useStoredContacts() {
  const { contacts } = useCatalog().data ?? EMPTY_CATALOG
  const outboxItems = useOutboxItems()
  return useMemo(() => {
    const unsyncedContacts = outboxItems
      .filter((item) => item.kind === 'contact' && !contacts.some(({ id }) => id === item.id))
      .map((item) => addSearchText({ ...item.payload, active: true }))
    return unsyncedContacts.length > 0 ? [...unsyncedContacts, ...contacts] : contacts
  }, [contacts, outboxItems])
}

/** Creates a contact through the outbox, so it can be used offline. The body must have an `id`. */
export function useCreateContact() {
  const outbox = useOutbox()
  return useApiMutation((_, body) => {
    outbox.enqueue({ kind: 'contact', id: body.id, payload: body })
    return outbox.sendNow(body.id)
  }, [])
}
