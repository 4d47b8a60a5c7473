import { useStoredContacts } from '@/src/api/catalog'
import { useDocuments } from '@/src/api/documents'
import { useDiscardedDraftIds } from '@/src/api/drafts'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { findById } from '@/src/utils/records'
import { convertDraftToCart } from '../state/cartDrafts'
import { priceCart } from '../state/cartPricing'
import { usePricingReferences } from '../state/useSale'

function summarizeQueuedSale({ id, createdAt, payload }, contacts, references) {
  const { total, lines } = priceCart(convertDraftToCart(payload), references)
  return {
    id,
    total,
    isUnsynced: true,
    recordedAt: createdAt,
    contactName: findById(contacts, payload.content.contactId)?.name,
    lineSummary: lines[0] && { lineCount: lines.length, productName: lines[0].product.name },
  }
}

/** Returns the `drafts` of one POS, those in the outbox first, and the server's `query`. */
export function useDraftSales(posId) {
  const query = useDocuments({ type: 'sale', status: 'draft', posId }, { isPersisted: true })
  const contacts = useStoredContacts()
  const references = usePricingReferences()
  const queuedDrafts = useOutboxItems()
    .filter(({ kind, payload }) => kind === 'draft' && payload.content.type === 'sale')
    .filter(({ payload }) => payload.content.posId === posId)
    .map((item) => summarizeQueuedSale(item, contacts, references))
    .reverse()
  const hiddenIds = [...useDiscardedDraftIds(), ...queuedDrafts.map(({ id }) => id)]
  const syncedDrafts = (query.data ?? []).filter(({ id }) => !hiddenIds.includes(id))
  return { query, drafts: [...queuedDrafts, ...syncedDrafts] }
}
