import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react'
import { createApiClient } from '@/src/api/client'
import { readStoredSession, storeSession } from '@/src/offline/storage'
import { useServices } from './ServicesContext'

const AuthContext = createContext(null)

/** Owns the token and the stored session, so that the app opens signed in without a network. */
export function AuthProvider({ children }) {
  const { apiUrl, fetch, keyValueStore, tokenStore } = useServices()
  const [state, setState] = useState({ isLoading: true })
  const { isLoading, token, session } = state

  useEffect(() => {
    // Android's keystore can fail to decrypt the token. Signing in again replaces it.
    const tokenPromise = tokenStore.getToken().catch(() => null)
    tokenPromise.then((storedToken) => {
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      const storedSession = readStoredSession(keyValueStore)
      setState(storedToken && storedSession ? { token: storedToken, session: storedSession } : {})
    })
  }, [keyValueStore, tokenStore])

  useEffect(() => {
    if (isLoading) return
    storeSession(keyValueStore, session ?? null)
    if (!session) tokenStore.deleteToken()
  }, [isLoading, keyValueStore, session, tokenStore])

  const api = useMemo(() => {
    const onUnauthorized = () =>
      setState((current) => (current.token === token ? { isExpired: true } : current))
    return createApiClient({ apiUrl, fetch, token, onUnauthorized })
  }, [apiUrl, fetch, token])

  const updateSession = useCallback(
    (changedSession) =>
      setState((current) =>
        current.token === token ? { token, session: changedSession } : current,
      ),
    [token],
  )

  const value = useMemo(
    () => ({
      ...state,
      api,
      updateSession,
      /** @param {import('@/src/api/types').Schemas['LoginResponse']} login */
      async startSession({ token: newToken, ...newSession }) {
        await tokenStore.setToken(newToken)
        setState({ token: newToken, session: newSession })
      },
      signOut() {
        // Signing out also works offline. The unrevoked token is then deleted from the phone.
        api.post('/auth/logout').catch(() => {})
        setState({})
      },
    }),
    [api, state, tokenStore, updateSession],
  )
  return <AuthContext value={value}>{children}</AuthContext>
}

export function useAuth() {
  return use(AuthContext)
}

/** @returns {ReturnType<typeof createApiClient>} */
export function useApi() {
  return useAuth().api
}
