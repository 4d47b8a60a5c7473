import { resolveDateRange } from '@/src/utils/dateRange'
import { shiftDate } from '@/src/utils/dates'

/** The earliest date that the server accepts. A period that starts on it has no start. */
export const MIN_DATE = '1970-01-01'

/** Returns the first date that a manual entry may have. */
export function getFirstOpenDate({ financialStartDate, lockDate }) {
  return lockDate && lockDate >= financialStartDate ? shiftDate(lockDate, 1) : financialStartDate
}

export function getFiscalYearStart({ fiscalStartMonth }, date) {
  return resolveDateRange({ preset: 'fiscalYear' }, { today: date, fiscalStartMonth }).from
}

export function getPreviousMonthEnd(date) {
  return resolveDateRange({ preset: 'lastMonth' }, { today: date }).to
}
