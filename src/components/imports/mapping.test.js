import { assignColumn, listUnmappedGroups } from './mapping'

test('unmaps the field that had the assigned column', () => {
  expect(assignColumn({ name: 'A', phone: 'B' }, 'email', 'B')).toEqual({ name: 'A', email: 'B' })
})

test('removes a field that is assigned no column', () => {
  expect(assignColumn({ name: 'A', phone: 'B' }, 'phone', null)).toEqual({ name: 'A' })
})

test('counts a required group as mapped when any of its fields is', () => {
  expect(listUnmappedGroups([['product', 'sku'], ['price']], { sku: 'A' })).toEqual([['price']])
})
