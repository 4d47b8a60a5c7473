import { useOutbox } from '@/src/context/OutboxContext'
import { useSession } from '@/src/context/SessionContext'
import { useApiList, useApiMutation, useApiQuery } from './queries'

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

/** Takes a draft's id. Its unsynced changes leave the outbox, or they would recreate it. */
export function useDeleteDraft() {
  const outbox = useOutbox()
  async function deleteDraft(api, id) {
    await api.delete('/documents/{id}', { path: { id } })
    outbox.discard(id)
  }
  return useApiMutation(deleteDraft, ['document'])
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
    query: { limit: 500 },
    entities: ['pos'],
    isPersisted: true,
    enabled: useSession().can('manage'),
  })
}
