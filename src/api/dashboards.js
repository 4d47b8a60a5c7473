import { keepPreviousData } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { useApiQuery, useApiTable } from './queries'

const entities = [
  'document',
  'stock',
  'journal',
  'account',
  'attendance',
  'compensation',
  'business',
  'pos',
  'product',
  'contact',
  'member',
]

/**
 * A preset is cached under its name, not its dates, so that yesterday's figures for "Last 30 days"
 * still open at once, and offline, today.
 *
 * @returns {import('./types').ApiQuery<'DashboardResponse'>}
 */
export function useDashboard(name, { preset, from, to }, posId) {
  const route = '/dashboards/{name}'
  const period = preset === 'custom' ? { from, to } : preset
  return useApiQuery(route, {
    path: { name },
    query: { from, to, posId },
    queryKey: [route, { name, period, posId }],
    entities,
    isPersisted: true,
    // Home stays mounted under Sell, and must not refetch after every sale that is made there.
    subscribed: useIsFocused(),
  })
}

/** @returns {import('./types').ApiQuery<'SortedTable'>} */
export function useReport({ route, path, query }) {
  // Offline, the previous rows would stay under the new filters until the connection returns.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined
  return useApiTable(route, { path, query, entities, placeholderData })
}
