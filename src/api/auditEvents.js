import { useApiList } from './queries'

/** @returns {import('./types').ApiList<'AuditEventResponse'>} */
export function useAuditEvents(filters) {
  // Every change adds an event, so the log refetches on each visit instead of on each change.
  return useApiList('/audit-events', { query: filters, entities: [], staleTime: 0 })
}
