import { listSyncEntries } from './syncEntries'

const listItemIds = (items) =>
  listSyncEntries(items).map((entry) => entry.items.map((item) => item.id))

test('lists refused items before waiting ones', () => {
  const items = [
    { id: 'waiting', kind: 'draft' },
    { id: 'refused', kind: 'clockIn', error: { code: 'already_clocked_in' } },
  ]

  expect(listItemIds(items)).toEqual([['refused'], ['waiting']])
})

test('groups location pings into one entry', () => {
  const items = [
    { id: 'pings-1', kind: 'pings' },
    { id: 'draft', kind: 'draft' },
    { id: 'pings-2', kind: 'pings' },
  ]

  expect(listItemIds(items)).toEqual([['pings-1', 'pings-2'], ['draft']])
})
