import { getDocumentTitle, getSignedTotal } from './documentLabels'

const SOURCE = { posId: 'a', posName: 'Old Town', warehouseName: 'Back room' }
const OTHER_POS = { destinationPosId: 'b', destinationPosName: 'Riverside' }

test.each([
  ['Walk-in customer', { type: 'sale', contactName: null }],
  ['Return', { type: 'sale_return', isUnsynced: true }],
  ['Purchase', { type: 'purchase', contactName: null }],
  ['Back room to Shop floor', { type: 'transfer', destinationWarehouseName: 'Shop floor' }],
  ['Old Town to Riverside', { type: 'transfer', ...OTHER_POS }],
  ['Damaged stock', { type: 'adjustment', reason: 'damage' }],
  ['40 × Loaf', { type: 'manufacturing', lineSummary: { quantity: '40', productName: 'Loaf' } }],
  ['Rent', { type: 'cash_adjustment', reason: 'expense', accountName: 'Rent' }],
  ['Cash withdrawal', { type: 'cash_adjustment', reason: 'transfer', destinationMethod: 'cash' }],
  ['Money to Riverside', { type: 'cash_adjustment', reason: 'transfer', ...OTHER_POS }],
])('getDocumentTitle returns "%s"', (expectedTitle, fields) => {
  expect(getDocumentTitle({ ...SOURCE, ...fields }, { formatQuantity: String })).toBe(expectedTitle)
})

test.each([
  [{ type: 'sale_return' }, '-5.00'],
  [{ type: 'payment', direction: 'in' }, '5.00'],
  [{ type: 'payment', direction: 'out' }, '-5.00'],
  [{ type: 'cash_adjustment', direction: 'out', reason: 'transfer' }, '5.00'],
])('getSignedTotal of %j is %s', (fields, expectedTotal) => {
  expect(getSignedTotal({ ...fields, total: '5.00' })).toBe(expectedTotal)
})
