import { calculateLineRefund } from './refunds'

test.each([
  ['the first unit', '0', '0.00', '6.67'],
  ['the second unit', '1', '6.67', '6.66'],
  ['the last unit', '2', '13.33', '6.67'],
  ['a unit after the first return was cancelled', '1', '6.66', '6.67'],
])('refunds %s of 3 that cost 20.00', (_, returnedQuantity, returnedTotal, expectedRefund) => {
  const line = { quantity: '3', total: '20.00', returnedQuantity, returnedTotal }

  expect(calculateLineRefund(line, '1').toFixed(2)).toBe(expectedRefund)
})

test('refunds nothing when earlier returns already took the cumulative share', () => {
  const line = { quantity: '10', total: '0.02', returnedQuantity: '2', returnedTotal: '0.02' }

  expect(calculateLineRefund(line, '1').toFixed(2)).toBe('0.00')
})
