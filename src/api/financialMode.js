import { LEDGER_ENTITIES } from './accounts'
import { useApiMutation, useApiQuery } from './queries'

/** @returns {import('./types').ApiQuery<'OpeningPreview'>} */
export function useOpeningBalances() {
  // Never cached: the admin confirms these figures.
  return useApiQuery('/business/opening-balances', { entities: LEDGER_ENTITIES, gcTime: 0 })
}

export function useSetFinancialMode() {
  return useApiMutation((api, body) => api.put('/business/financial-mode', { body }), ['business'])
}
