import { useApiMutation, useApiQuery } from './queries'

const selectItems = (page) => page.items

/** `data` lists today's `PosTenderTotal` of each POS that has one. */
export function useTenderTotals() {
  return useApiQuery('/pos/tender-totals', { entities: ['document'], select: selectItems })
}

/** @returns {import('./types').ApiQuery<'PosDayResponse'>} */
export function usePosDay(id, date) {
  const entities = ['document', 'compensation']
  return useApiQuery('/pos/{id}/day', { path: { id }, query: { date }, entities })
}

/** `data` lists a `WarehouseSummary` for each active warehouse. */
export function useWarehouseSummaries(id) {
  const entities = ['stock', 'product', 'pos']
  return useApiQuery('/pos/{id}/warehouses', { path: { id }, entities, select: selectItems })
}

export function useCreatePos() {
  return useApiMutation((api, body) => api.post('/pos', { body }), ['pos'])
}

export function useUpdatePos(id) {
  return useApiMutation((api, body) => api.patch('/pos/{id}', { path: { id }, body }), ['pos'])
}

export function useCreateWarehouse() {
  return useApiMutation((api, body) => api.post('/warehouses', { body }), ['pos'])
}

export function useUpdateWarehouse(id) {
  const updateWarehouse = (api, body) => api.patch('/warehouses/{id}', { path: { id }, body })
  return useApiMutation(updateWarehouse, ['pos'])
}
