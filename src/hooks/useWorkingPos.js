import { useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { useStoredState } from './useStoredState'

/** The remembered POS of new documents. `pos` is undefined if the member has no active POS. */
export function useWorkingPos() {
  const { activePosUnits } = useSession()
  const [storedPosId, selectPos] = useStoredState('workingPos')
  const pos = findById(activePosUnits, storedPosId) ?? activePosUnits[0]
  return { pos, posId: pos?.id, selectPos }
}
