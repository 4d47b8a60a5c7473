import { focusManager, onlineManager } from '@tanstack/react-query'
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client'
import { createContext, use, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { createQueryClient } from '@/src/api/queryClient'
import { createPersistOptions } from '@/src/offline/queryPersistence'
import { createCacheStorage } from '@/src/offline/storage'
import { useServices } from './ServicesContext'

const CacheContext = createContext(null)

/** Owns the business data of one `accessKey`, in memory and on the phone. */
export function CacheProvider({ accessKey, children }) {
  const { connectivity, keyValueStore } = useServices()
  const [queryClient] = useState(createQueryClient)
  const [storage] = useState(() => createCacheStorage(keyValueStore, accessKey))
  const [persistOptions] = useState(() => createPersistOptions(storage))

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  )
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    )
    return () => subscription.remove()
  }, [])

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <CacheContext value={storage}>{children}</CacheContext>
    </PersistQueryClientProvider>
  )
}

export function useCacheStorage() {
  return use(CacheContext)
}
