import { createContext, use, useMemo } from 'react'
import { useOpenShift } from '@/src/api/attendance'
import { useTracking } from '@/src/tracking/useTracking'
import { useSession } from './SessionContext'

const ShiftContext = createContext(null)

/** Follows the member's open shift on every screen, and shares their location during it. */
export function ShiftProvider({ children }) {
  const { trackLocation } = useSession().member
  const openShift = useOpenShift()
  const { trackingStatus, refreshTracking } = useTracking(trackLocation && Boolean(openShift))
  const value = useMemo(
    () => ({ openShift, trackingStatus, refreshTracking }),
    [openShift, refreshTracking, trackingStatus],
  )
  return <ShiftContext value={value}>{children}</ShiftContext>
}

export function useShift() {
  return use(ShiftContext)
}
