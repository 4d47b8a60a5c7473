import { calculateKpiChange, getKpiColor } from './kpis'

function calculateChange(key, previousValue, value, type = 'money') {
  return calculateKpiChange({ key, type, value, previousValue })
}

test.each([
  ['netRevenue', '112.40', 'success'],
  ['netRevenue', '90.00', 'danger'],
  ['returns', '112.40', 'danger'],
  ['returns', '90.00', 'success'],
  ['purchaseTotal', '112.40', 'neutral'],
])('%s from 100.00 to %s has the %s tone', (key, value, expectedTone) => {
  expect(calculateChange(key, '100.00', value).tone).toBe(expectedTone)
})

test('a change is a percent of the previous value', () => {
  expect(calculateChange('netRevenue', '45556.10', '51204.80').percent).toBe('12.4')
})

test('a smaller loss is an improvement', () => {
  expect(calculateChange('grossProfit', '-200.00', '-50.00')).toEqual({
    direction: 'up',
    tone: 'success',
    percent: '75.0',
  })
})

test('a margin changes by points', () => {
  expect(calculateChange('grossMarginPercent', '60.00', '58.64', 'percent').points).toBe('1.36')
})

test('a change from zero has a direction and no size', () => {
  expect(calculateChange('saleCount', 0, 3)).toEqual({ direction: 'up', tone: 'success' })
})

test('equal values are flat', () => {
  expect(calculateChange('returns', '0.00', '0.00')).toEqual({ direction: 'flat', tone: 'neutral' })
})

test('a null ratio has no change', () => {
  expect(calculateChange('averageSale', null, '24.00')).toBeNull()
})

test.each([
  ['grossProfit', 'danger'],
  ['payables', 'text'],
])('a negative %s has the %s colour', (key, expectedColor) => {
  expect(getKpiColor({ key, value: '-1.00' })).toBe(expectedColor)
})
