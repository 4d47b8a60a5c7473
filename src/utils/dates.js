/** A date is an ISO string such as "2027-02-28". An instant is an ISO date and time with a zone. */
import { addDays, format, parseISO } from 'date-fns'

/** Returns the calendar date that `date` has on the phone. */
export function toIsoDate(date) {
  return format(date, 'yyyy-MM-dd')
}

export function shiftDate(isoDate, dayCount) {
  return toIsoDate(addDays(parseISO(isoDate), dayCount))
}

/** Returns a function that gives an instant's `{ date, hour, minute }` in `timeZone`. */
export function createZoneConverter(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  })
  // Hermes on iOS has no formatToParts, so the fields are read from "28/02/2027, 09:41".
  return (instant) => {
    const [day, month, year, hour, minute] = formatter.format(new Date(instant)).match(/\d+/g)
    return { date: `${year}-${month}-${day}`, hour: Number(hour), minute: Number(minute) }
  }
}
