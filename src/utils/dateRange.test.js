import { resolveDateRange } from './dateRange'

// 14 March 2027 is a Sunday.
const CALENDAR = { today: '2027-03-14', fiscalStartMonth: 1 }

test.each([
  ['today', '2027-03-14', '2027-03-14'],
  ['thisWeek', '2027-03-08', '2027-03-14'],
  ['last30Days', '2027-02-13', '2027-03-14'],
  ['thisMonth', '2027-03-01', '2027-03-14'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
])('the preset %s is %s to %s', (preset, from, to) => {
  expect(resolveDateRange({ preset }, CALENDAR)).toEqual({ from, to })
})

test('lastMonth on 31 March is February', () => {
  const range = resolveDateRange({ preset: 'lastMonth' }, { today: '2027-03-31' })

  expect(range).toEqual({ from: '2027-02-01', to: '2027-02-28' })
})

test.each([
  [1, '2027-01-01'],
  [3, '2027-03-01'],
  [4, '2026-04-01'],
])('a fiscal year from month %d starts on %s', (fiscalStartMonth, expectedDate) => {
  const range = resolveDateRange({ preset: 'fiscalYear' }, { ...CALENDAR, fiscalStartMonth })

  expect(range.from).toBe(expectedDate)
})

test('a custom selection keeps its dates', () => {
  const range = { from: '2026-05-02', to: '2026-06-09' }

  expect(resolveDateRange({ preset: 'custom', ...range }, CALENDAR)).toEqual(range)
})

test.each([
  ['thisQuarter', { from: '2027-02-01', to: '2027-03-31' }],
  ['lastQuarter', { from: '2026-11-01', to: '2027-01-31' }],
  ['lastFiscalYear', { from: '2025-05-01', to: '2026-04-30' }],
])('%s follows a fiscal year that starts in May', (preset, expectedRange) => {
  const calendar = { today: '2027-03-31', fiscalStartMonth: 5 }

  expect(resolveDateRange({ preset }, calendar)).toEqual(expectedRange)
})
