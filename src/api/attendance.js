import { useQuery } from '@tanstack/react-query'
import { useApi } from '@/src/context/AuthContext'
import { useOutbox, useOutboxItems } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useSession } from '@/src/context/SessionContext'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { useNow } from '@/src/hooks/useNow'
import { useStoredState } from '@/src/hooks/useStoredState'
import {
  isShiftRunning,
  listPendingClockEvents,
  OPEN_SHIFT_KEY,
  refreshOpenShift,
} from '@/src/offline/openShift'
import { useApiList, useApiMutation, useApiQuery, useCompleteApiList } from './queries'

const entities = ['attendance']

/** @returns {import('./types').ApiList<'AttendanceResponse'>} */
export function useAttendanceRecords(filters, options) {
  return useApiList('/attendance', { query: filters, entities, ...options })
}

/** @returns {import('./types').ApiQuery<'AttendanceResponse'>} */
export function useAttendanceRecord(id) {
  return useApiQuery('/attendance/{id}', { path: { id }, entities })
}

export function useOpenRecords() {
  return useCompleteApiList('/attendance', { query: { isOpen: true }, entities })
}

/** The flagged records that nobody has corrected and that no payment has followed. */
export function useRecordsToReview(filters) {
  const query = { ...filters, needsReview: true }
  return useCompleteApiList('/attendance', { query, entities: [...entities, 'compensation'] })
}

export function useCorrectRecord(id) {
  const correctRecord = (api, body) => api.patch('/attendance/{id}', { path: { id }, body })
  return useApiMutation(correctRecord, [...entities, 'compensation'])
}

/** The member's own running shift, or null. It is available offline. */
export function useOpenShift() {
  const api = useApi()
  const storage = useMemberStorage()
  const memberId = useSession().member.id
  const [shift] = useStoredState(OPEN_SHIFT_KEY)
  useQuery({
    queryKey: [OPEN_SHIFT_KEY],
    queryFn: () => refreshOpenShift({ api, storage, memberId }),
    meta: { entities },
    // Together these refetch as soon as the last clock event is confirmed or refused.
    enabled: listPendingClockEvents(useOutboxItems()).length === 0,
    staleTime: 0,
  })
  return isShiftRunning(shift, useNow()) ? shift : null
}

/** Both functions work offline, resolve to `{ isSynced }`, and reject when the server refuses. */
export function useClockEvents() {
  const outbox = useOutbox()
  const { generateId } = useServices()
  const [openShift, setOpenShift] = useStoredState(OPEN_SHIFT_KEY)

  async function sendEvent(item, resultingShift) {
    outbox.enqueue(item)
    setOpenShift(resultingShift)
    try {
      return await outbox.sendNow(item.id)
    } catch (error) {
      setOpenShift(openShift)
      throw error
    }
  }

  function sendClockIn(event) {
    const id = generateId()
    const shift = { id, posId: event.posId, clockIn: event.occurredAt }
    return sendEvent({ id, kind: 'clockIn', payload: { id, ...event } }, shift)
  }

  function sendClockOut(event) {
    const id = generateId()
    const payload = { id, ...event }
    return sendEvent({ id, kind: 'clockOut', dependsOn: openShift.id, payload }, null)
  }

  return { sendClockIn, sendClockOut }
}
