import { buildImportReply, buildRowError } from '@/dev/fake-api/routes/spreadsheets'
import { buildErrorList } from './importWorksheets'
import { describeRowError } from './rowDescriptions'

function describeError(field, code, fields, heading = 'Since') {
  const error = buildRowError(field, code, fields)
  return describeRowError({ rowNumber: 7 }, error, [{ letter: 'A', heading }])
}

test('describes an ambiguous date with its row, column, value and both readings', () => {
  const details = { first: '2027-04-03', second: '2027-03-04' }

  expect(describeError('validFrom', 'ambiguous_date', { value: '03/04/2027', details })).toEqual({
    title: 'Row 7: the date can be read two ways',
    subtitle: 'Column A, “Since”, has “03/04/2027”. Write 3 Apr 2027 or 4 Mar 2027.',
  })
})

test('describes a repeated key with the row that had it first', () => {
  const { title } = describeError('sku', 'repeated_key', { details: { rowNumber: 3 } })

  expect(title).toBe('Row 7: same SKU as row 3')
})

test('names a column without a heading by its letter', () => {
  expect(describeError('name', 'field_required', {}, null).subtitle).toBe('Column A is empty')
})

test('describes a missing value whose field is unmapped', () => {
  const { subtitle } = describeError('basePrice', 'field_required', { column: null })

  expect(subtitle).toBe('No column was chosen for the price')
})

test('lists each error in the shared error list', () => {
  expect(buildErrorList('customers', buildImportReply()).rows).toEqual([
    ['Row 4: the name is missing', null, 'Column A, “Customer”, is empty'],
  ])
})
