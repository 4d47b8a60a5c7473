import { useQuery } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'
import { useApiList, useApiQuery } from './queries'

const entities = ['stock', 'product']
const selectQuantities = (data) => data.quantities

/** @returns {import('./types').ApiList<'StockLevelResponse'>} */
export function useStockLevels(filters, options) {
  return useApiList('/stock-levels', { query: filters, entities, ...options })
}

/** @returns {import('./types').ApiQuery<'StockLevelSummary'>} */
export function useStockSummary(filters) {
  return useApiQuery('/stock-levels/summary', { query: filters, entities })
}

/** @returns {import('./types').ApiList<'StockMovementResponse'>} */
export function useStockMovements(filters) {
  return useApiList('/stock-movements', { query: filters, entities })
}

/** `data` maps product ids to quantities in one warehouse. A refetch asks only for what changed. */
export function useStockQuantities(warehouseId) {
  const api = useApi()
  return useQuery({
    queryKey: ['/stock-levels/quantities', { warehouseId }],
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData(queryKey)
      const query = { warehouseId, since: previous?.revision }
      const { quantities, revision } = await api.get('/stock-levels/quantities', { query })
      return { quantities: { ...previous?.quantities, ...quantities }, revision }
    },
    select: selectQuantities,
    enabled: Boolean(warehouseId),
    structuralSharing: false,
    gcTime: Infinity,
    meta: { entities: ['stock'] },
  })
}
