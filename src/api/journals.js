import { LEDGER_ENTITIES } from './accounts'
import { useApiList, useApiMutation, useApiQuery } from './queries'

/** @returns {import('./types').ApiList<'JournalEntryResponse'>} */
export function useJournalEntries(filters, options) {
  return useApiList('/journals', { query: filters, entities: LEDGER_ENTITIES, ...options })
}

/** @returns {import('./types').ApiQuery<'JournalEntryResponse'>} */
export function useJournalEntry(id, options) {
  return useApiQuery('/journals/{id}', { path: { id }, entities: LEDGER_ENTITIES, ...options })
}

export function usePostJournalEntry() {
  return useApiMutation((api, body) => api.post('/journals', { body }), ['journal'])
}

export function useReverseJournalEntry(id) {
  const reverseEntry = (api, body) => api.post('/journals/{id}/reverse', { path: { id }, body })
  return useApiMutation(reverseEntry, ['journal'])
}
