import { useAuth } from '@/src/context/AuthContext'

export function useSignIn() {
  const { api, startSession } = useAuth()
  return async (body) => startSession(await api.post('/auth/login', { body }))
}
