import { listPendingClockEvents } from '@/src/offline/openShift'

/** Returns the server's `records`, newest first, as they will be once the outbox is sent. */
export function applyPendingClockEvents(records, outboxItems, toLocalTime) {
  let results = records
  for (const { id, kind, dependsOn, payload } of listPendingClockEvents(outboxItems)) {
    const { occurredAt, posId } = payload
    if (kind === 'clockOut') {
      const closeRecord = (record) => ({ ...record, clockOut: occurredAt, isUnsynced: true })
      results = results.map((record) => (record.id === dependsOn ? closeRecord(record) : record))
    } else if (!results.some((record) => record.id === id)) {
      const times = { date: toLocalTime(occurredAt).date, clockIn: occurredAt, clockOut: null }
      results = [{ id, posId, ...times, flags: [], isUnsynced: true }, ...results]
    }
  }
  return results
}

/** An open record counts up to `now`. */
export function getWorkedMs({ clockIn, clockOut }, now) {
  return Math.max((clockOut ? Date.parse(clockOut) : now) - Date.parse(clockIn), 0)
}

export function sumWorkedMs(records, now) {
  return records.reduce((sum, record) => sum + getWorkedMs(record, now), 0)
}

/** The finished records of `today` plus the open shift, which may have begun the day before. */
export function sumTodayWorkedMs({ records, openShift, today, now }) {
  const finishedRecords = records.filter(
    (record) => record.date === today && record.clockOut && record.id !== openShift?.id,
  )
  return sumWorkedMs(openShift ? [openShift, ...finishedRecords] : finishedRecords, now)
}
