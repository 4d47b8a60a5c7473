import { useApiQuery } from './queries'

/** @returns {import('./types').ApiQuery<'HealthResponse'>} */
export function useServerHealth() {
  return useApiQuery('/health', { entities: [], gcTime: 0, staleTime: 0, retry: false })
}
