import { keyValueStore } from './keyValueStore'

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map()
  const Storage = {
    getItemSync: (key) => values.get(key) ?? null,
    setItemSync: (key, value) => values.set(key, value),
    removeItemSync: (key) => values.delete(key),
    getAllKeysSync: () => [...values.keys()],
  }
  return { Storage }
})

beforeEach(() => keyValueStore.setItem('cart', '[]'))

test('reads a written value synchronously', () => {
  expect(keyValueStore.getItem('cart')).toBe('[]')
})

test('lists the stored keys', () => {
  expect(keyValueStore.listKeys()).toEqual(['cart'])
})

test('returns null for a removed key', () => {
  keyValueStore.removeItem('cart')

  expect(keyValueStore.getItem('cart')).toBeNull()
})
