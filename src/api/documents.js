import { useQueries } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'
import { useSession } from '@/src/context/SessionContext'
import { MAX_PAGE_SIZE, useApiList, useApiMutation, useApiQuery } from './queries'

const entities = ['document', 'contact']

/** @returns {import('./types').ApiList<'DocumentSummary'>} */
export function useDocuments(filters, options) {
  return useApiList('/documents', { query: filters, entities, ...options })
}

/**
 * Disabled without an `id`.
 *
 * @returns {import('./types').ApiQuery<'DocumentResponse'>}
 */
export function useDocument(id, options) {
  const enabled = Boolean(id)
  return useApiQuery('/documents/{id}', { path: { id }, entities, enabled, ...options })
}

/** Posts a draft as the server has it. `usePostDraft` also saves changes first. */
export function usePostDocument(id) {
  const postDocument = (api, body) => api.post('/documents/{id}/post', { path: { id }, body })
  return useApiMutation(postDocument, ['document', 'stock'])
}

export function useCancelDocument(id) {
  const cancelDocument = (api, body) => api.post('/documents/{id}/cancel', { path: { id }, body })
  return useApiMutation(cancelDocument, ['document', 'stock'])
}

/**
 * Every active POS of the business, also those outside the member's scope.
 *
 * @returns {import('./types').ApiList<'PosDestination'>}
 */
export function usePosDestinations() {
  return useApiList('/pos/destinations', {
    query: { limit: MAX_PAGE_SIZE },
    entities: ['pos'],
    isPersisted: true,
    enabled: useSession().can('manage'),
  })
}

/** Maps each of `productIds` to the unit cost of its latest stock receipt, if it has one. */
export function useReceiptUnitCosts(warehouseId, productIds) {
  const api = useApi()
  const levels = useQueries({
    queries: productIds.map((productId) => ({
      queryKey: ['/stock-levels', { query: { warehouseId, productId } }],
      queryFn: ({ queryKey }) => api.get(...queryKey),
      // No event refetches these: a cost must not change while the user checks the total.
      gcTime: 0,
      staleTime: Infinity,
    })),
  })
  return Object.fromEntries(
    productIds.map((id, index) => [id, levels[index].data?.items[0]?.receiptUnitCost]),
  )
}
