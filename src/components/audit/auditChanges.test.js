import { en } from '@/src/locales/en'
import { createFormatters } from '@/src/utils/formatters'
import { listChanges } from './auditChanges'
import { AUDIT_ENTITIES } from './auditEntities'
import TYPES_BY_FIELD from './auditFields.json'

const formatters = createFormatters({
  currency: 'USD',
  timeZone: 'UTC',
  decimalSeparator: '.',
  groupSeparator: ',',
})

function formatChanges(before, after) {
  const changes = listChanges({ before, after, names: { 'pos-1': 'Old Town' } }, formatters)
  return changes.map((change) => `${change.label}: ${change.before} > ${change.after}`)
}

test.each([
  ['basePrice', '10.00', '1250.50', 'Price: $10.00 > $1,250.50'],
  ['cost', '4.00', '0.00', 'Cost: $4.00 > $0.00'],
  ['role', 'agent', 'manager', 'Role: Agent > Manager'],
  ['trackLocation', true, false, 'Shares location: Yes > No'],
  ['phone', '555 0102', null, 'Phone: 555 0102 > None'],
  ['fiscalStartMonth', 1, 4, 'Fiscal year starts: January > April'],
  ['posIds', [], ['pos-1'], 'Stores: None > Old Town'],
  ['contactId', null, 'contact-1', 'Contact: None > Since deleted'],
  ['tenders', [], [{ method: 'card', amount: '5.00' }], 'Payments: None > Card $5.00'],
  [
    'lines',
    [],
    [{ productName: 'Rye', quantity: '2.000', unitPrice: '6.20' }],
    'Lines: None > 2 × Rye at $6.20',
  ],
  [
    'lines',
    [],
    [{ accountName: 'Loans', debit: '0.00', credit: '500.00' }],
    'Lines: None > Credit Loans $500.00',
  ],
])('formats a change of %s', (key, oldValue, newValue, expectedText) => {
  expect(formatChanges({ [key]: oldValue }, { [key]: newValue })).toEqual([expectedText])
})

test('omits unchanged fields', () => {
  const snapshot = { name: 'Rye', posIds: ['pos-1'] }

  expect(formatChanges(snapshot, { ...snapshot, posIds: ['pos-1'] })).toEqual([])
})

test('omits the id, empty fields and zero amounts of a new record', () => {
  const snapshot = { id: 'product-1', name: 'Rye', sku: null, cost: '0.00', lines: [] }

  expect(formatChanges(null, snapshot)).toEqual(['Name: None > Rye'])
})

test('has a label for every visible field', () => {
  const visibleKeys = Object.keys(TYPES_BY_FIELD).filter((key) => TYPES_BY_FIELD[key] !== 'hidden')

  expect(Object.keys(en.audit.fields).sort()).toEqual(visibleKeys.sort())
})

test('has a filter label for every entity', () => {
  expect(Object.keys(en.audit.entities).sort()).toEqual(Object.keys(AUDIT_ENTITIES).sort())
})
