import { router } from 'expo-router'
import { millisecondsInMinute } from 'date-fns/constants'
import { useLatestLocations } from '@/src/api/locations'
import { useServices } from '@/src/context/ServicesContext'
import { useNow } from '@/src/hooks/useNow'
import { i18n } from '@/src/locales/i18n'
import { STALE_AGE_MS } from '@/src/tracking/pings'
import { formatDuration } from '@/src/utils/durations'
import { toCoordinate } from '@/src/utils/geography'
import { MemberPin } from './Pins'

export const openRoute = (memberId) => router.push(`/staff/route?memberId=${memberId}`)

function describePosition(position, now) {
  if (!position) return { status: 'missing' }
  const ageMs = now - Date.parse(position.recordedAt)
  const ageKey = ageMs < millisecondsInMinute ? 'tracking:map.now' : 'tracking:map.age'
  return {
    status: ageMs < STALE_AGE_MS ? 'live' : 'stale',
    age: i18n.t(ageKey, { duration: formatDuration(ageMs) }),
  }
}

function toPin({ memberId, displayName, position, status, age }) {
  return {
    id: memberId,
    coordinate: toCoordinate(position),
    label: `${displayName}, ${age}`,
    content: <MemberPin name={displayName} caption={age} isStale={status === 'stale'} />,
    onPress: () => openRoute(memberId),
  }
}

/**
 * The tracked members who are clocked in, each with the `status` ('live', 'stale' or 'missing') and
 * `age` of their position. `pins` is empty where the phone cannot show a map.
 */
export function useFieldMembers(posId) {
  const { map } = useServices()
  const query = useLatestLocations(posId)
  const now = useNow()
  const members = (query.data ?? []).map((member) => ({
    ...member,
    ...describePosition(member.position, now),
  }))
  const pins = map.isAvailable() ? members.filter((member) => member.position).map(toPin) : []
  return { query, members, pins }
}
