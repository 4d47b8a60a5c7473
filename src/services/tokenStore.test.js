import * as SecureStore from 'expo-secure-store'
import { tokenStore } from './tokenStore'

jest.mock('expo-secure-store', () => {
  const values = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  }
})

beforeEach(() => tokenStore.setToken('abc'))

test('returns the stored token', async () => {
  await expect(tokenStore.getToken()).resolves.toBe('abc')
})

test('returns null after the token is deleted', async () => {
  await tokenStore.deleteToken()

  await expect(tokenStore.getToken()).resolves.toBeNull()
})

test('keeps the token readable on a locked phone, and off other devices', () => {
  const [, , options] = SecureStore.setItemAsync.mock.lastCall

  expect(options).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' })
})
