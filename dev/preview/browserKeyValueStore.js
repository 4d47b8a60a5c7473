// localStorage holds about 5 MB. A larger catalog is not stored, and loads again after a reload.
const MAX_VALUE_LENGTH = 2_000_000

export const browserKeyValueStore = {
  getItem: (key) => localStorage.getItem(key),
  setItem(key, value) {
    if (value.length > MAX_VALUE_LENGTH) localStorage.removeItem(key)
    else localStorage.setItem(key, value)
  },
  removeItem: (key) => localStorage.removeItem(key),
  listKeys: () => Object.keys(localStorage),
}
