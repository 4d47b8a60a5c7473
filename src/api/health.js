import { useApiQuery } from './queries'

/** @returns {import('./types').ApiQuery<'HealthResponse'>} */
export function useServerHealth(options) {
  return useApiQuery('/health', { entities: [], gcTime: 0, staleTime: 0, retry: false, ...options })
}
