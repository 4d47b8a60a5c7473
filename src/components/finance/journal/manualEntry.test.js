import { buildBalancingLine, calculateEntryTotals } from './manualEntry'

test('finds no difference between 0.10 + 0.20 and 0.30', () => {
  const lines = [{ debit: '0.10' }, { debit: '0.20' }, { credit: '0.30' }]

  expect(calculateEntryTotals(lines).difference.toString()).toBe('0')
})

test.each([
  ['455', '400', { debit: '', credit: '55.00' }],
  ['400', '455', { debit: '55.00', credit: '' }],
  ['400', '400', { debit: '', credit: '' }],
])('balances a debit of %s and a credit of %s with %j', (debit, credit, expectedAmounts) => {
  expect(buildBalancingLine([{ debit }, { credit }])).toMatchObject(expectedAmounts)
})
