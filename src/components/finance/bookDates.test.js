import { getFirstOpenDate, getFiscalYearStart } from './bookDates'

test.each([
  [null, '2027-02-01'],
  ['2026-12-31', '2027-02-01'],
  ['2027-02-28', '2027-03-01'],
])('books that start on 1 February with lock date %s open on %s', (lockDate, expectedDate) => {
  expect(getFirstOpenDate({ financialStartDate: '2027-02-01', lockDate })).toBe(expectedDate)
})

test.each([
  ['2027-03-31', '2026-04-01'],
  ['2027-04-01', '2027-04-01'],
])('%s is in the fiscal year that starts on %s', (date, expectedDate) => {
  expect(getFiscalYearStart({ fiscalStartMonth: 4 }, date)).toBe(expectedDate)
})
