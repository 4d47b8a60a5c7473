import { rules } from './validation'

test.each([
  ['name', '  Brie ', 'Brie'],
  ['shortText', ' ', null],
  ['money', '', null],
  ['money', '012.50', '12.5'],
  ['money', '.5', '0.5'],
  ['money', '-0', '0'],
  ['money', '999999999999.99', '999999999999.99'],
  ['signedMoney', '-3.20', '-3.2'],
  ['quantity', '0.001', '0.001'],
  ['percent', '8.875', '8.875'],
  ['password', ' spaces stay ', ' spaces stay '],
])('rules.%s converts %j to %j', (name, text, expectedValue) => {
  expect(rules[name].validate(text)).toEqual({ value: expectedValue })
})

test.each([
  ['shortText', 'x'.repeat(65), 'string.max'],
  ['email', 'nora@', 'string.email'],
  ['money', 'abc', 'decimal.base'],
  ['money', '1.234.50', 'decimal.base'],
  ['money', '0.0.0', 'decimal.base'],
  ['money', '0-0', 'decimal.base'],
  ['money', '1.005', 'decimal.scale'],
  ['money', '-1', 'decimal.negative'],
  ['money', '1000000000000', 'decimal.max'],
  ['positiveMoney', '0.00', 'decimal.zero'],
  ['positiveQuantity', '0.0001', 'decimal.scale'],
  ['percent', '100.01', 'decimal.max'],
  ['newPassword', 'short', 'string.min'],
  ['newPassword', 'é'.repeat(37), 'password.max'],
])('rules.%s rejects %j with %s', (name, text, expectedType) => {
  expect(rules[name].validate(text).error.details[0].type).toBe(expectedType)
})

test('a required rule rejects blank text', () => {
  expect(rules.name.required().validate('  ').error.details[0].type).toBe('any.required')
})
