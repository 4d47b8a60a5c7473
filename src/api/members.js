import { useSession } from '@/src/context/SessionContext'
import {
  MAX_PAGE_SIZE,
  useApiList,
  useApiMutation,
  useApiQuery,
  useCompleteApiList,
} from './queries'

// A member's balance changes with compensation, and with the commission on documents.
const entities = ['member', 'compensation', 'document']

/** @returns {import('./types').ApiList<'MemberResponse'>} */
export function useMembers(filters, options) {
  return useApiList('/members', { query: filters, entities, ...options })
}

/** @returns {import('./types').ApiList<'MemberResponse'>} */
export function useAgents(options) {
  const query = { role: 'agent', active: true, limit: MAX_PAGE_SIZE }
  return useApiList('/members', { query, entities: ['member'], isPersisted: true, ...options })
}

/** @returns {import('./types').ApiQuery<'MemberResponse'>} */
export function useMember(id) {
  return useApiQuery('/members/{id}', { path: { id }, entities })
}

export function useAllMembers(filters) {
  return useCompleteApiList('/members', { query: filters, entities })
}

/** @returns {import('./types').ApiQuery<'MemberResponse'>} */
export function useOwnMember() {
  const { id } = useSession().member
  return useApiQuery('/members/{id}', { path: { id }, entities, isPersisted: true })
}

export function useUpdateMember(id) {
  const updateMember = (api, body) => api.patch('/members/{id}', { path: { id }, body })
  return useApiMutation(updateMember, ['member'])
}
