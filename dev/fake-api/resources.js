import { FakeApiError } from './FakeApiError'

export function getRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id)
  if (!record) throw new FakeApiError(404, 'not_found')
  return record
}

/** Applies `search` to a record's values, and any other parameter to the field of its name. */
export function buildPage(records, { search = '', ...filters } = {}) {
  const isMatch = (record) =>
    Object.values(record).join(' ').toLowerCase().includes(search.toLowerCase()) &&
    Object.entries(filters).every(
      ([name, value]) => !(name in record) || String(record[name]) === value,
    )
  return { items: records.filter(isMatch), nextCursor: null }
}

/** The five handlers of a REST resource over `state[collection]`. */
export function defineResource(basePath, collection, { defaults, deletionReply }) {
  return {
    [`GET ${basePath}`]: ({ state, query }) => buildPage(state[collection], query),
    [`POST ${basePath}`]({ state, body }) {
      const record = { ...defaults, id: crypto.randomUUID(), ...body }
      state[collection].push(record)
      state.revision += 1
      return record
    },
    [`GET ${basePath}/{id}`]: ({ state, path }) => getRecord(state[collection], path.id),
    [`PATCH ${basePath}/{id}`]({ state, path, body }) {
      state.revision += 1
      return Object.assign(getRecord(state[collection], path.id), body)
    },
    [`DELETE ${basePath}/{id}`]({ state, path }) {
      state[collection] = state[collection].filter((record) => record.id !== path.id)
      state.removedIds.push(path.id)
      state.revision += 1
      return deletionReply
    },
  }
}
