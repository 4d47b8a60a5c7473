/**
 * A count is `{ warehouseId, entries }`. An entry is `{ productId, quantity, countedAt, unitCost? }`,
 * with `countedAt` in milliseconds on the phone's clock.
 */
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'
import { useApiMutation } from './queries'

const MAX_REQUEST_LINE_COUNT = 500

// The elapsed time is right even if the phone's clock differs from the server's.
function buildRequestBody({ warehouseId, entries }) {
  const lines = entries.map(({ countedAt, ...line }) => ({
    ...line,
    elapsedMs: Math.max(Date.now() - countedAt, 0),
  }))
  return { warehouseId, lines }
}

/** Sends `count` in as many requests as it needs, and resolves to their replies. */
async function sendInBatches(api, route, { warehouseId, entries }, onProgress) {
  const replies = []
  for (let start = 0; start < entries.length; start += MAX_REQUEST_LINE_COUNT) {
    onProgress?.(start / entries.length)
    const batch = { warehouseId, entries: entries.slice(start, start + MAX_REQUEST_LINE_COUNT) }
    replies.push(await api.post(route, { body: buildRequestBody(batch) }))
  }
  return replies
}

const selectLines = (replies) => replies.flatMap((reply) => reply.lines)

/** `data` holds a `StockCountComparison` for each entry. */
export function useStockCountPreview(count, { isPaused }) {
  const api = useApi()
  return useQuery({
    queryKey: ['/stock-counts/preview', count],
    queryFn: () => sendInBatches(api, '/stock-counts/preview', count),
    select: selectLines,
    enabled: count.entries.length > 0 && !isPaused,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { entities: ['stock'] },
  })
}

/** Posts one adjustment for each batch. After a failure, posting the same count again is safe. */
export function usePostStockCount(onProgress) {
  const postCount = (api, count) => sendInBatches(api, '/stock-counts', count, onProgress)
  return useApiMutation(postCount, ['document', 'stock'])
}
