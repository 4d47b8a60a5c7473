import { allocateSettlement } from './settlement'

const buildBalances = (...balances) =>
  balances.map((balance, index) => ({ posId: `pos-${index}`, balance }))

test('pays each balance from its own POS', () => {
  expect(allocateSettlement(buildBalances('70.00', '30.10'))).toEqual([
    { posId: 'pos-0', amount: '70.00' },
    { posId: 'pos-1', amount: '30.10' },
  ])
})

test('deducts an advance that another POS paid', () => {
  expect(allocateSettlement(buildBalances('70.00', '30.00', '-45.00'))).toEqual([
    { posId: 'pos-0', amount: '55.00' },
  ])
})

test('pays nothing when advances exceed the earnings', () => {
  expect(allocateSettlement(buildBalances('20.00', '-45.00'))).toEqual([])
})
