import { Storage } from 'expo-sqlite/kv-store'

/** Synchronous, so a value is on disk when `setItem` returns and a read-modify-write is atomic. */
export const keyValueStore = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
  listKeys: () => Storage.getAllKeysSync(),
}
