import { useCatalog, useStoredContacts } from '@/src/api/catalog'
import { useDocuments, usePosDestinations } from '@/src/api/documents'
import { useDiscardedDraftIds } from '@/src/api/drafts'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'
import { listUnsyncedDrafts } from './unsyncedDrafts'

function useUnsyncedDrafts(filters) {
  const { posUnits } = useSession()
  const destinations = usePosDestinations().data ?? posUnits
  const { products } = useCatalog().data ?? EMPTY_CATALOG
  const contacts = useStoredContacts()
  const today = useFormat().getToday()
  const references = { posUnits, destinations, products, contacts, today }
  return listUnsyncedDrafts(useOutboxItems(), filters, references)
}

/** Returns the server's `query`, and its `documents` with the outbox's changes applied. */
export function useDocumentSummaries(filters, options) {
  const query = useDocuments(filters, options)
  const unsyncedDrafts = useUnsyncedDrafts(filters)
  const discardedIds = useDiscardedDraftIds()
  const syncedDocuments = (query.data ?? []).filter(
    ({ id }) => !findById(unsyncedDrafts, id) && !discardedIds.includes(id),
  )
  return { query, documents: [...unsyncedDrafts, ...syncedDocuments] }
}
