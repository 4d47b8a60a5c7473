import { useApiMutation } from './queries'

export function useUpdateOwnAccount() {
  return useApiMutation((api, body) => api.patch('/auth/account', { body }), ['member'])
}

export function useChangePassword() {
  return useApiMutation((api, body) => api.post('/auth/password', { body }), [])
}

export function useDeleteOwnAccount() {
  return useApiMutation((api, body) => api.post('/auth/account/delete', { body }), [])
}
