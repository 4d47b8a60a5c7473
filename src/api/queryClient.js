import { QueryClient } from '@tanstack/react-query'

const STALE_TIME_MS = 30_000

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error.isTransient === true,
      },
      // A mutation fails at once while offline. Only the outbox defers work.
      mutations: { networkMode: 'always' },
    },
  })
}
