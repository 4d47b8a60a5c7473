import { useApiMutation, useApiQuery } from './queries'

/** @returns {import('./types').ApiQuery<'SessionResponse'>} */
export function useSessionQuery() {
  return useApiQuery('/auth/session', { entities: ['business', 'pos', 'member'] })
}

export function useUpdateBusiness() {
  return useApiMutation((api, body) => api.patch('/business', { body }), ['business'])
}
