import { createNumberFormatters } from './numberFormat'

const SETTINGS = { currency: 'USD', decimalSeparator: '.', groupSeparator: ',' }
const formatters = createNumberFormatters(SETTINGS)

test.each([
  ['formatMoney', '1234.5', '$1,234.50'],
  ['formatMoney', '-26.4', '−$26.40'],
  ['formatMoney', '-0.001', '$0.00'],
  ['formatMoney', '12345678901234567.89', '$12,345,678,901,234,567.89'],
  ['formatSignedMoney', '3', '+$3.00'],
  ['formatSignedMoney', '0.00', '$0.00'],
  ['formatAmount', '1234.5', '1,234.50'],
  ['formatQuantity', '1284.000', '1,284'],
  ['formatSignedQuantity', '2.500', '+2.5'],
  ['formatSignedQuantity', '-2.500', '−2.5'],
  ['formatPercent', '8.875', '8.875%'],
  ['formatCompactMoney', '86412.35', '$86.4k'],
  ['formatCompactMoney', '999999', '$1M'],
  ['formatCompactMoney', '2.5', '$2.50'],
  ['formatCompactMoney', '0', '$0'],
  ['formatCompactNumber', '-1500', '−1.5k'],
])('%s formats %s as %s', (name, value, expectedText) => {
  expect(formatters[name](value)).toBe(expectedText)
})

test('formatQuantity appends the unit', () => {
  expect(formatters.formatQuantity('18.400', 'kg')).toBe('18.4 kg')
})

test('formatPercent pads to the given decimal count', () => {
  expect(formatters.formatPercent('4', 1)).toBe('4.0%')
})

test('formatMoney uses the separators of the phone', () => {
  const settings = { currency: 'EUR', decimalSeparator: ',', groupSeparator: '.' }

  expect(createNumberFormatters(settings).formatMoney('1234.5')).toBe('€1.234,50')
})

test('formatMoney separates a currency code from the digits', () => {
  const { formatMoney } = createNumberFormatters({ ...SETTINGS, currency: 'CHF' })

  expect(formatMoney('5')).toBe('CHF\u00a05.00')
})
