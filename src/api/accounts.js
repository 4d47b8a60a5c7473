import { MAX_PAGE_SIZE, useApiList, useApiMutation, useApiQuery, useApiTable } from './queries'

/** Everything whose change can write a journal entry or rename what a ledger shows. */
export const LEDGER_ENTITIES = ['account', 'journal', 'document', 'compensation', 'business', 'pos']

const LEDGER_PAGE_SIZE = 50

/**
 * The chart of accounts in code order. `filters` may hold accountClass, active and posId.
 *
 * @returns {import('./types').ApiList<'AccountResponse'>}
 */
export function useAccounts(filters, options) {
  const query = { ...filters, limit: MAX_PAGE_SIZE }
  return useApiList('/accounts', { query, entities: LEDGER_ENTITIES, ...options })
}

/** @returns {import('./types').ApiQuery<'AccountResponse'>} */
export function useAccount(id) {
  return useApiQuery('/accounts/{id}', { path: { id }, entities: LEDGER_ENTITIES })
}

export function useLedger(id, filters) {
  const query = { ...filters, isNewestFirst: true, limit: LEDGER_PAGE_SIZE }
  return useApiTable('/accounts/{id}/ledger', { path: { id }, query, entities: LEDGER_ENTITIES })
}

export function useCreateAccount() {
  return useApiMutation((api, body) => api.post('/accounts', { body }), ['account'])
}

export function useUpdateAccount(id) {
  const updateAccount = (api, body) => api.patch('/accounts/{id}', { path: { id }, body })
  return useApiMutation(updateAccount, ['account'])
}
