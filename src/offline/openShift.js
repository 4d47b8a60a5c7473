/**
 * The member's open shift, `{ id, posId, clockIn }` or null, as this phone knows it.
 *
 * A clock event changes it at once, and the server's answer replaces it whenever no clock event is
 * waiting in the outbox. The screens and the background location task both read it.
 */
import { millisecondsInHour } from 'date-fns/constants'
import { findById } from '@/src/utils/records'
import { OUTBOX_KEY } from './outbox'

export const OPEN_SHIFT_KEY = 'openShift'

// The server closes a record at this duration.
const MAX_SHIFT_DURATION_MS = 16 * millisecondsInHour
const CLOCK_EVENT_KINDS = ['clockIn', 'clockOut']

export function isShiftRunning(shift, now) {
  return Boolean(shift) && now - Date.parse(shift.clockIn) < MAX_SHIFT_DURATION_MS
}

/** The clock events that the outbox will send without the member's help. */
export function listPendingClockEvents(outboxItems) {
  const isBlocked = (item) => item.error || findById(outboxItems, item.dependsOn)?.error
  return outboxItems.filter((item) => CLOCK_EVENT_KINDS.includes(item.kind) && !isBlocked(item))
}

/** Stores the server's open record unless the phone has a newer state. Resolves to the shift. */
export async function refreshOpenShift({ api, storage, memberId }) {
  const storedShift = storage.read(OPEN_SHIFT_KEY)
  if (listPendingClockEvents(storage.read(OUTBOX_KEY) ?? []).length > 0) return storedShift

  const { items } = await api.get('/attendance', { query: { memberId, isOpen: true } })
  const [serverShift = null] = items.map(({ id, posId, clockIn }) => ({ id, posId, clockIn }))
  const hasChangedDuringRequest = storage.read(OPEN_SHIFT_KEY)?.id !== storedShift?.id
  if (!hasChangedDuringRequest) storage.write(OPEN_SHIFT_KEY, serverShift)
  return storage.read(OPEN_SHIFT_KEY)
}
