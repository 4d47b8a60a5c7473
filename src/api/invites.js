import { useApiList, useApiMutation } from './queries'

const entities = ['invite']

/** @returns {import('./types').ApiList<'InviteResponse'>} */
export function useInvites() {
  // An invite also ends when its issuer stops being an active admin.
  return useApiList('/invites', { entities: [...entities, 'member'] })
}

export function useCreateInvite() {
  return useApiMutation((api, body) => api.post('/invites', { body }), entities)
}

export function useRenewInvite() {
  return useApiMutation((api, id) => api.post('/invites/{id}/renew', { path: { id } }), entities)
}

export function useRevokeInvite() {
  return useApiMutation((api, id) => api.delete('/invites/{id}', { path: { id } }), entities)
}
