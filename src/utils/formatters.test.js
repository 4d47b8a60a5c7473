import { createFormatters } from './formatters'

const { formatValue } = createFormatters({
  currency: 'USD',
  decimalSeparator: '.',
  groupSeparator: ',',
  timeZone: 'UTC',
})

test.each([
  ['text', 'Old Town', 'Old Town'],
  ['code', 'bank_transfer', 'Bank transfer'],
  ['money', '1234.50', '$1,234.50'],
  ['money', null, '—'],
  ['money', undefined, '—'],
  ['quantity', '2.500', '2.5'],
  ['integer', 0, '0'],
  ['percent', '38.80', '38.8%'],
  ['hours', '2', '2.00 h'],
  ['boolean', false, 'No'],
  ['date', '2020-02-28', '28 Feb 2020'],
  ['datetime', '2020-02-28T09:41:00Z', '28 Feb 2020, 9:41'],
])('formatValue formats the %s %j as %s', (type, value, expectedText) => {
  expect(formatValue(value, type)).toBe(expectedText)
})
