import { FakeDatePicker } from './FakeDatePicker'
import { createFakeFiles } from './fakeFiles'
import { createFakeLocation } from './fakeLocation'
import { fakeMap } from './fakeMap'
import { createFakePrinting } from './fakePrinting'
import { fakeScanner } from './fakeScanner'
import { openFakeWebSocket } from './fakeWebSocket'

export function createFakeKeyValueStore() {
  const values = new Map()
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    listKeys: () => [...values.keys()],
  }
}

function createFakeTokenStore(keyValueStore) {
  return {
    getToken: async () => keyValueStore.getItem('token'),
    setToken: async (token) => keyValueStore.setItem('token', token),
    deleteToken: async () => keyValueStore.removeItem('token'),
  }
}

function createFakeConnectivity() {
  const listeners = new Set()
  return {
    isOnline: true,
    subscribe(listener) {
      listeners.add(listener)
      listener(this.isOnline)
      return () => listeners.delete(listener)
    },
    setIsOnline(isOnline) {
      this.isOnline = isOnline
      listeners.forEach((listener) => listener(isOnline))
    },
  }
}

function createFakeSharing() {
  const sharedItems = []
  const recordItem = async (item) => sharedItems.push(item)
  return { sharedItems, shareText: recordItem, shareFile: recordItem }
}

/** An in-memory stand-in for every service but `fetch`, which `overrides` must give. */
export function createFakeServices({ keyValueStore = createFakeKeyValueStore(), ...overrides }) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return {
    apiUrl: 'https://api.example.com',
    openWebSocket: openFakeWebSocket,
    generateId: () => crypto.randomUUID(),
    locale: { currency: 'USD', decimalSeparator: '.', groupSeparator: ',', timeZone },
    connectivity: createFakeConnectivity(),
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    haptics: { signalSelection() {}, signalSuccess() {}, signalError() {} },
    keyValueStore,
    location: createFakeLocation(),
    map: fakeMap,
    printing: createFakePrinting(),
    scanner: fakeScanner,
    sharing: createFakeSharing(),
    tokenStore: createFakeTokenStore(keyValueStore),
    ...overrides,
  }
}
