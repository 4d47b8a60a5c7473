import { LEDGER_ENTITIES } from './accounts'
import { useApiMutation, useApiTable } from './queries'

// The server allows the reconciliation two minutes, because it reads every row of the business.
const RECONCILIATION_TIMEOUT_MS = 150_000

/** `name` is the last segment of a statement's route, such as "balance-sheet". */
export function useStatement(name, query) {
  return useApiTable(`/reports/${name}`, { query, entities: LEDGER_ENTITIES })
}

/** A mutation, so that it runs only on request and is never refetched or retried. */
export function useReconciliation() {
  const fetchReport = (api, query) =>
    api.get('/reports/reconciliation', { query, timeoutMs: RECONCILIATION_TIMEOUT_MS })
  return useApiMutation(fetchReport, [])
}
