import { describeBalance, findDebtPosId } from './balances'

const POS_UNITS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }]

function buildContact(balancesByPosId) {
  const entries = Object.entries(balancesByPosId)
  return { posBalances: entries.map(([posId, balance]) => ({ posId, balance })) }
}

test.each([
  ['keeps the preferred POS when it has a debt', { a: '5.00', b: '90.00' }, 'a'],
  ['selects the largest debt when the preferred POS has none', { b: '9.00', c: '10.00' }, 'c'],
  ['ignores a credit', { b: '-20.00' }, 'a'],
  ['ignores a debt in a POS that is not listed', { d: '20.00' }, 'a'],
])('findDebtPosId %s', (_, balances, expectedPosId) => {
  expect(findDebtPosId(buildContact(balances), POS_UNITS, 'a')).toBe(expectedPosId)
})

test.each([
  ['customer', '12.00', 'Owes $12'],
  ['customer', '-12.00', '$12 in credit'],
  ['supplier', '12.00', 'You owe $12'],
  ['supplier', '-12.00', 'Owes you $12'],
  ['supplier', '0.00', 'Nothing owed'],
])('describeBalance formats a %s balance of %s', (type, balance, expectedText) => {
  const formatMoney = (amount) => `$${amount}`

  expect(describeBalance({ type, balance }, { formatMoney })).toBe(expectedText)
})
