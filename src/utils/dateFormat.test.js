import { createDateFormatters } from './dateFormat'

const formatters = createDateFormatters({ timeZone: 'America/Mexico_City' })

// 21:05 on Monday 15 March in Mexico City.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-16T03:05:00Z') }))

test('getToday returns the date in the time zone of the business', () => {
  expect(formatters.getToday()).toBe('2027-03-15')
})

test.each([
  ['formatDate', '2027-02-28', '28 Feb'],
  ['formatDate', '2026-02-28', '28 Feb 2026'],
  ['formatDay', '2027-03-15', 'Today'],
  ['formatDay', '2027-03-14', 'Yesterday'],
  ['formatDay', '2027-02-28', 'Sun 28 Feb'],
  ['formatTime', '2027-03-15T15:05:00Z', '9:05'],
  ['formatDateTime', '2027-02-01T05:30:00Z', '31 Jan, 23:30'],
])('%s formats %s as %s', (name, value, expectedText) => {
  expect(formatters[name](value)).toBe(expectedText)
})

test.each([
  ['2027-02-28', '2027-02-28', '28 Feb'],
  ['2027-02-01', '2027-02-28', '1 – 28 Feb'],
  ['2026-12-15', '2027-01-13', '15 Dec – 13 Jan'],
  ['2026-01-01', '2026-12-31', '1 Jan – 31 Dec 2026'],
  ['2026-03-20', '2027-03-15', '20 Mar 2026 – 15 Mar'],
  ['2025-04-01', '2026-03-31', '1 Apr 2025 – 31 Mar 2026'],
])('formatDateRange formats %s to %s as %s', (from, to, expectedText) => {
  expect(formatters.formatDateRange({ from, to })).toBe(expectedText)
})
