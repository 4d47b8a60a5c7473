/**
 * The react-query wrappers that each resource file uses.
 *
 * A query names the `entities` that its data depends on. A mutation, a synced outbox item or a
 * live event names the entities that changed, and the queries that depend on them refetch.
 */
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'

export const MAX_PAGE_SIZE = 500

export function invalidateEntities(queryClient, entities) {
  return queryClient.invalidateQueries({
    predicate: (query) => entities.some((entity) => query.meta?.entities.includes(entity)),
  })
}

function buildCacheOptions(entities, isPersisted) {
  // Garbage collection would also remove a persisted query from the phone.
  return { meta: { entities, isPersisted }, ...(isPersisted && { gcTime: Infinity }) }
}

/** `isPersisted` keeps the data on the phone for offline use. Other options go to `useQuery`. */
export function useApiQuery(route, { path, query, entities, isPersisted, ...options }) {
  const api = useApi()
  return useQuery({
    queryKey: [route, { path, query }],
    queryFn: () => api.get(route, { path, query }),
    ...buildCacheOptions(entities, isPersisted),
    ...options,
  })
}

function useApiPages(route, { path, query, entities, isPersisted, ...options }) {
  const api = useApi()
  return useInfiniteQuery({
    queryKey: [route, { path, query }, 'pages'],
    queryFn: ({ pageParam }) => api.get(route, { path, query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...buildCacheOptions(entities, isPersisted),
    ...options,
  })
}

const selectItems = ({ pages }) => pages.flatMap((page) => page.items)
const selectTable = ({ pages }) => ({ ...pages[0], rows: pages.flatMap((page) => page.rows) })

/** A paged list. `data` is the items of the loaded pages. */
export function useApiList(route, options) {
  return useApiPages(route, { select: selectItems, ...options })
}

/** A list that is needed whole, such as for a total. `data` is the items of all its pages. */
export function useCompleteApiList(route, { query, entities }) {
  const api = useApi()
  async function fetchItems(cursor) {
    const page = await api.get(route, { query: { ...query, limit: MAX_PAGE_SIZE, cursor } })
    return page.nextCursor ? [...page.items, ...(await fetchItems(page.nextCursor))] : page.items
  }
  return useQuery({
    queryKey: [route, { query }, 'complete'],
    queryFn: () => fetchItems(),
    ...buildCacheOptions(entities),
  })
}

/** Presents `queries` as one. Its `data` is the array of theirs, once all of them have data. */
export function combineQueries(queries) {
  const results = queries.map((query) => query.data)
  const error = queries.find((query) => query.isError)?.error
  return {
    data: results.includes(undefined) ? undefined : results,
    error,
    isError: Boolean(error),
    isPaused: queries.some((query) => query.isPaused),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  }
}

/** A paged report. `data` is the table with the rows of the loaded pages. */
export function useApiTable(route, options) {
  return useApiPages(route, { select: selectTable, ...options })
}

/** `sendRequest(api, variables)` makes the change. `entities` names what it changes. */
export function useApiMutation(sendRequest, entities) {
  const api = useApi()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    // Also after an error, since a request whose reply was lost may have been applied.
    onSettled: () => {
      invalidateEntities(queryClient, entities)
    },
  })
}
