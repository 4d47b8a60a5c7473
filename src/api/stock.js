import { useQuery } from '@tanstack/react-query'
import { Big } from 'big.js'
import { useApi } from '@/src/context/AuthContext'
import { sumDecimals } from '@/src/utils/money'
import { MAX_PAGE_SIZE, useApiList, useApiQuery } from './queries'

const entities = ['stock', 'product']
const buildQuantitiesKey = (warehouseId) => ['/stock-levels/quantities', { warehouseId }]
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

function summarizeLevels({ items: levels }) {
  const sumField = (records, field) => sumDecimals(records.map((record) => record[field]))
  const positiveLevels = levels.filter((level) => Big(level.quantity).gt(0))
  const averageCost =
    positiveLevels.length > 0
      ? sumField(positiveLevels, 'value').div(sumField(positiveLevels, 'quantity')).toFixed(2)
      : null
  return {
    levels,
    quantity: sumField(levels, 'quantity').toFixed(),
    value: sumField(levels, 'value').toFixed(2),
    averageCost,
  }
}

/** `data` is one product's `{ levels, quantity, value, averageCost }`. */
export function useProductStock({ productId, warehouseId }) {
  const query = { productId, warehouseId, limit: MAX_PAGE_SIZE }
  return useApiQuery('/stock-levels', { query, entities, select: summarizeLevels })
}

/** `data` maps product ids to quantities in one warehouse. A refetch asks only for what changed. */
export function useStockQuantities(warehouseId) {
  const queryKey = buildQuantitiesKey(warehouseId)
  return useQuantities({ warehouseId, queryKey, enabled: Boolean(warehouseId) })
}

/** Like `useStockQuantities`, summed over the member's warehouses. */
export function useTotalStockQuantities() {
  return useQuantities({ queryKey: buildQuantitiesKey('all') })
}

function useQuantities({ warehouseId, ...options }) {
  const api = useApi()
  return useQuery({
    ...options,
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData(queryKey)
      const query = { warehouseId, since: previous?.revision }
      const { quantities, revision } = await api.get('/stock-levels/quantities', { query })
      return { quantities: { ...previous?.quantities, ...quantities }, revision }
    },
    select: selectQuantities,
    structuralSharing: false,
    gcTime: Infinity,
    meta: { entities: ['stock'] },
  })
}

/** Applies the quantities in an `insufficient_stock` refusal, ahead of the next refetch. */
export function cacheShortages(queryClient, shortages) {
  for (const { warehouseId, productId, availableQuantity } of shortages) {
    queryClient.setQueryData(
      buildQuantitiesKey(warehouseId),
      (data) =>
        data && { ...data, quantities: { ...data.quantities, [productId]: availableQuantity } },
    )
  }
}
