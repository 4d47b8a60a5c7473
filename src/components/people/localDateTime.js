/** A local date-time is a wall-clock time in the business's zone, such as "2027-03-15T09:30". */
import { shiftDate } from '@/src/utils/dates'

const padNumber = (number) => String(number).padStart(2, '0')

export function toLocalDateTime(instant, toLocalTime) {
  const { date, hour, minute } = toLocalTime(instant)
  return `${date}T${padNumber(hour)}:${padNumber(minute)}`
}

export function toInstant(localDateTime, toLocalTime) {
  const wallTime = Date.parse(`${localDateTime}:00Z`)
  const getOffsetMs = (time) => Date.parse(`${toLocalDateTime(time, toLocalTime)}:00Z`) - time
  // The first estimate can lie across a daylight saving change, so the offset is read again there.
  const estimatedTime = wallTime - getOffsetMs(wallTime)
  return new Date(wallTime - getOffsetMs(estimatedTime)).toISOString()
}

/** Returns the first local date-time from `startDateTime` on at which the clock shows `time`. */
export function getNextOccurrence(time, startDateTime) {
  const [startDate, startTime] = startDateTime.split('T')
  return `${time < startTime ? shiftDate(startDate, 1) : startDate}T${time}`
}
