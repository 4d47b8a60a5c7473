/**
 * A count is `{ warehouseId, entries }`. An entry is `{ productId, quantity, countedAt, unitCost? }`,
 * with `countedAt` in milliseconds on the phone's clock.
 */
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'
import { useApiMutation } from './queries'

// The elapsed time is right even if the phone's clock differs from the server's.
function buildRequestBody({ warehouseId, entries }) {
  const lines = entries.map(({ countedAt, ...line }) => ({
    ...line,
    elapsedMs: Math.max(Date.now() - countedAt, 0),
  }))
  return { warehouseId, lines }
}

/** @returns {import('./types').ApiQuery<'StockCountPreview'>} */
export function useStockCountPreview(count) {
  const api = useApi()
  return useQuery({
    queryKey: ['/stock-counts/preview', count],
    queryFn: () => api.post('/stock-counts/preview', { body: buildRequestBody(count) }),
    enabled: count.entries.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { entities: ['stock'] },
  })
}

export function usePostStockCount() {
  const postCount = (api, count) => api.post('/stock-counts', { body: buildRequestBody(count) })
  return useApiMutation(postCount, ['document', 'stock'])
}
