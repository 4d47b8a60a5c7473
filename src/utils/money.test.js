import { Big } from 'big.js'
import { parseDecimal, roundMoney, sumDecimals } from './money'

test.each([
  [Big('0.5').times('2.01').toFixed(), '1.01'],
  ['-1.005', '-1.01'],
  ['1.004', '1.00'],
])('roundMoney rounds %s to %s', (amount, expectedAmount) => {
  expect(roundMoney(amount).toFixed(2)).toBe(expectedAmount)
})

test('sumDecimals has no floating-point error', () => {
  expect(sumDecimals(['0.1', '0.2']).toFixed()).toBe('0.3')
})

test.each([
  ['12.50', '12.5'],
  ['12.', '12'],
  ['.5', '0.5'],
  ['-3', '-3'],
])('parseDecimal reads %j as %s', (text, expectedValue) => {
  expect(parseDecimal(text).toFixed()).toBe(expectedValue)
})

test.each(['', '-', '.', '1.2.3', '1e3', 'abc', null, undefined])(
  'parseDecimal reads the invalid text %j as 0',
  (text) => {
    expect(parseDecimal(text).toFixed()).toBe('0')
  },
)
