import { useApiList, useApiMutation, useApiQuery } from './queries'

const entities = ['compensation']
// A payout also moves cash, and in financial mode every entry reaches the ledger.
const changedEntities = ['compensation', 'journal']

/** @returns {import('./types').ApiList<'CompensationResponse'>} */
export function useCompensationEntries(memberId, options) {
  return useApiList('/compensation', { query: { memberId }, entities, ...options })
}

/** @returns {import('./types').ApiList<'CompensationBalanceResponse'>} */
export function useCompensationBalances(memberId) {
  return useApiList('/compensation/balances', { query: { memberId }, entities, staleTime: 0 })
}

export function useCreateCompensationEntry() {
  return useApiMutation((api, body) => api.post('/compensation', { body }), changedEntities)
}

export function useReverseCompensationEntry(id) {
  const reverseEntry = (api) => api.post('/compensation/{id}/reverse', { path: { id } })
  return useApiMutation(reverseEntry, changedEntities)
}

/** @returns {import('./types').ApiQuery<'AgentSalesResponse'>} */
export function useAgentSales(date) {
  return useApiQuery('/agent-sales', { query: { date }, entities: ['document'], isPersisted: true })
}
