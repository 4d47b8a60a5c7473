import { useFormat } from '@/src/context/SessionContext'
import { useCompleteApiList } from './queries'

/** The tracked members who are clocked in, each with the last `position` of the shift or null. */
export function useLatestLocations(posId) {
  const entities = ['location', 'attendance', 'member']
  return useCompleteApiList('/locations/latest', { query: { posId }, entities })
}

/** A member's pings on one day, oldest first. Only today's follow live events. */
export function usePings(memberId, date) {
  const entities = date === useFormat().getToday() ? ['location', 'attendance'] : []
  return useCompleteApiList('/locations', { query: { memberId, date }, entities })
}
