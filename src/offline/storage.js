/**
 * JSON values in the key-value store, under one prefix each:
 *
 * - `session:` the signed-in member, business and POS units.
 * - `cache:` business data that the server can send again. Signing out clears it.
 * - `member:<id>:` one member's unsynced work and choices. It outlives the session.
 */
const FORMAT_PREFIX = 'v1:'

function createStorage(keyValueStore, namespace) {
  const prefix = FORMAT_PREFIX + namespace
  return {
    read: (key) => JSON.parse(keyValueStore.getItem(prefix + key)),
    write: (key, value) => keyValueStore.setItem(prefix + key, JSON.stringify(value)),
    clear() {
      const keys = keyValueStore.listKeys().filter((key) => key.startsWith(prefix))
      keys.forEach((key) => keyValueStore.removeItem(key))
    },
  }
}

export function readStoredSession(keyValueStore) {
  return createStorage(keyValueStore, 'session:').read('current')
}

/** Stores `session`, or null after signing out. A change of member or access clears the cache. */
export function storeSession(keyValueStore, session) {
  if (getAccessKey(session) !== getAccessKey(readStoredSession(keyValueStore))) {
    createStorage(keyValueStore, 'cache:').clear()
  }
  createStorage(keyValueStore, 'session:').write('current', session)
}

/** The cache of `accessKey`. It ignores late writes, made after the session ended or changed. */
export function createCacheStorage(keyValueStore, accessKey) {
  const storage = createStorage(keyValueStore, 'cache:')
  const isCurrent = () => accessKey === getAccessKey(readStoredSession(keyValueStore))
  return {
    read: (key) => (isCurrent() ? storage.read(key) : null),
    write(key, value) {
      if (isCurrent()) storage.write(key, value)
    },
  }
}

export function createMemberStorage(keyValueStore, memberId) {
  return createStorage(keyValueStore, `member:${memberId}:`)
}

/** Identifies the member of `session` and what they may read. */
export function getAccessKey(session) {
  if (!session) return null
  const { id, role, posIds } = session.member
  return [id, role, ...(role === 'admin' ? [] : posIds)].join(',')
}
