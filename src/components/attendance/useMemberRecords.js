import { useAttendanceRecords } from '@/src/api/attendance'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { applyPendingClockEvents } from './workedTime'

/** A member's attendance, newest first. One's own is kept offline, and includes unsynced events. */
export function useMemberRecords(memberId) {
  const { toLocalTime } = useFormat()
  const isOwn = memberId === useSession().member.id
  const outboxItems = useOutboxItems()
  const query = useAttendanceRecords({ memberId }, { isPersisted: isOwn })
  const records = applyPendingClockEvents(query.data ?? [], isOwn ? outboxItems : [], toLocalTime)
  return { query, records }
}
