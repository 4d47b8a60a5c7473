/** Adds change notification to a storage. `read` returns the same object until the next `write`. */
export function createObservableStorage(storage) {
  const values = new Map()
  const listeners = new Set()
  return {
    read(key) {
      if (!values.has(key)) values.set(key, storage.read(key))
      return values.get(key)
    },
    write(key, value) {
      storage.write(key, value)
      values.set(key, value)
      listeners.forEach((listener) => listener())
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
