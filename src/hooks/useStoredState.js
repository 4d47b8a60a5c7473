import { useCallback, useSyncExternalStore } from 'react'
import { useMemberStorage } from './useMemberStorage'

/**
 * Like `useState`, but the value belongs to the member, survives a restart, and is shared by every
 * caller with the same `key`. `defaultValue` must keep its identity between renders.
 */
export function useStoredState(key, defaultValue = null) {
  const storage = useMemberStorage()
  const value = useSyncExternalStore(storage.subscribe, () => storage.read(key)) ?? defaultValue
  const setValue = useCallback(
    (update) => {
      const currentValue = storage.read(key) ?? defaultValue
      storage.write(key, typeof update === 'function' ? update(currentValue) : update)
    },
    [defaultValue, key, storage],
  )
  return [value, setValue]
}
