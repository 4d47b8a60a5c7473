import { useQueryClient } from '@tanstack/react-query'
import { useApiQuery } from './queries'

const queryKey = ['/health']
const HEALTH_OPTIONS = { queryKey, entities: [], gcTime: 0, staleTime: 0, retry: false }
const POLL_INTERVAL_MS = 10_000

/** @returns {import('./types').ApiQuery<'HealthResponse'>} */
export function useServerHealth() {
  return useApiQuery('/health', HEALTH_OPTIONS)
}

/** Polls the server without re-rendering. The result tells whether the last poll was answered. */
export function useReachabilityCheck() {
  const queryClient = useQueryClient()
  useApiQuery('/health', {
    ...HEALTH_OPTIONS,
    refetchInterval: POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  })
  return function isServerReachable() {
    const { status, fetchStatus } = queryClient.getQueryState(queryKey) ?? {}
    return status === 'success' && fetchStatus === 'idle'
  }
}
