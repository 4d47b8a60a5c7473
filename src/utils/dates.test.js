import { createZoneConverter, shiftDate, toIsoDate } from './dates'

test('toIsoDate returns the calendar date on the phone', () => {
  expect(toIsoDate(new Date(2027, 0, 31, 23, 30))).toBe('2027-01-31')
})

test.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('shiftDate moves %s by %d days to %s', (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate)
})

test.each([
  ['America/Mexico_City', '2027-02-01T05:30:00Z', { date: '2027-01-31', hour: 23, minute: 30 }],
  ['Asia/Kolkata', '2027-01-31T18:30:00Z', { date: '2027-02-01', hour: 0, minute: 0 }],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', { date: '2027-03-28', hour: 3, minute: 0 }],
])('the converter for %s gives the local time of %s', (timeZone, instant, expectedTime) => {
  expect(createZoneConverter(timeZone)(instant)).toEqual(expectedTime)
})
