import { format, parseISO } from 'date-fns'
import { i18n } from '@/src/locales/i18n'
import { createZoneConverter, shiftDate } from './dates'

const HALF_YEAR_DAY_COUNT = 183

/** Formats dates, and instants in the business's `timeZone`. */
export function createDateFormatters({ timeZone }) {
  const toLocalTime = createZoneConverter(timeZone)
  const getToday = () => toLocalTime(Date.now()).date

  /** 28 Feb, with the year if it is not the current one. */
  function formatDate(date) {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4)
    return format(parseISO(date), isCurrentYear ? 'd MMM' : 'd MMM yyyy')
  }

  /** Today, Yesterday or Sun 28 Feb */
  function formatDay(date) {
    if (date === getToday()) return i18n.t('today')
    if (date === shiftDate(getToday(), -1)) return i18n.t('yesterday')
    return `${format(parseISO(date), 'EEE')} ${formatDate(date)}`
  }

  /** 1 – 28 Feb */
  function formatDateRange({ from, to }) {
    if (from === to) return formatDate(to)
    const isSameMonth = from.slice(0, 7) === to.slice(0, 7)
    // "15 Dec – 13 Jan" is clear without a year, but "20 Mar – 15 Mar" is not.
    const isYearImplied =
      from.slice(0, 4) === to.slice(0, 4) || from > shiftDate(to, -HALF_YEAR_DAY_COUNT)
    const longPattern = isYearImplied ? 'd MMM' : 'd MMM yyyy'
    return `${format(parseISO(from), isSameMonth ? 'd' : longPattern)} – ${formatDate(to)}`
  }

  /** 9:41 */
  function formatTime(instant) {
    const { hour, minute } = toLocalTime(instant)
    return `${hour}:${String(minute).padStart(2, '0')}`
  }

  /** 28 Feb, 9:41 */
  const formatDateTime = (instant) =>
    `${formatDate(toLocalTime(instant).date)}, ${formatTime(instant)}`

  return {
    toLocalTime,
    getToday,
    formatDate,
    formatDay,
    formatDateRange,
    formatTime,
    formatDateTime,
  }
}

/** `month` is from 1 to 12. */
export function formatMonthName(month) {
  return format(new Date(2000, month - 1), 'MMMM')
}

/** February 2027 */
export function formatMonthAndYear(date) {
  return format(parseISO(date), 'MMMM yyyy')
}
