/** The requests of the guest screens, which have no query cache. */
import { useApi, useAuth } from '@/src/context/AuthContext'

/** Returns a function that posts its `body` to `route` and starts the session of the reply. */
function useLoginRequest(route) {
  const { api, startSession } = useAuth()
  return async (body) => startSession(await api.post(route, { body }))
}

export const useSignIn = () => useLoginRequest('/auth/login')
export const useRegisterBusiness = () => useLoginRequest('/auth/register')
export const useAcceptInvite = () => useLoginRequest('/auth/invite/accept')
export const useConfirmPasswordReset = () => useLoginRequest('/auth/password-reset/confirm')

export function usePreviewInvite() {
  const api = useApi()
  return (code) => api.post('/auth/invite/preview', { body: { code } })
}

export function useRequestPasswordReset() {
  const api = useApi()
  return (email) => api.post('/auth/password-reset', { body: { email } })
}
