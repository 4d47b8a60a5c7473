import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'

const MAX_PERSISTED_QUERY_COUNT = 40

function keepLatestQueries(client) {
  const queries = [...client.clientState.queries]
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    // A query whose last refetch failed keeps its data. Every restored query refetches.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    }))
  return { ...client, clientState: { mutations: [], queries } }
}

/** Persists the queries marked `isPersisted`, with no expiry. */
export function createPersistOptions(cacheStorage) {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: cacheStorage.read,
      setItem: cacheStorage.write,
      removeItem: (key) => cacheStorage.write(key, null),
    },
    serialize: keepLatestQueries,
    deserialize: (client) => client,
  })
  return {
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
    },
  }
}
