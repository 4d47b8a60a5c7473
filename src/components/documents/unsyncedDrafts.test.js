import { listUnsyncedDrafts } from './unsyncedDrafts'

const REFERENCES = {
  posUnits: [],
  destinations: [],
  products: [],
  contacts: [{ id: 'lumen', name: 'Café Lumen' }],
  today: '2027-03-15',
}
const content = { type: 'sale', posId: 'a', contactId: 'lumen', lines: [{ productId: 'tea' }] }
const OUTBOX_ITEMS = [
  { id: '1', kind: 'draft', payload: { content } },
  { id: '2', kind: 'clockIn', payload: {} },
]

test.each([
  [{}, 1],
  [{ type: ['sale', 'sale_return'] }, 1],
  [{ search: 'cafe' }, 1],
  [{ from: '2027-03-15', to: '2027-03-15' }, 1],
  [{ productId: 'tea' }, 1],
  [{ type: 'purchase' }, 0],
  [{ status: 'posted' }, 0],
  [{ posId: 'b' }, 0],
  [{ to: '2027-03-14' }, 0],
  [{ productId: 'coffee' }, 0],
])('the filters %j match %i queued drafts', (filters, expectedCount) => {
  expect(listUnsyncedDrafts(OUTBOX_ITEMS, filters, REFERENCES)).toHaveLength(expectedCount)
})
