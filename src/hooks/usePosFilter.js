import { useSession } from '@/src/context/SessionContext'
import { useStoredState } from './useStoredState'

/** The remembered POS filter of lists and reports. `posId` is undefined for "All stores". */
export function usePosFilter() {
  const { posUnits } = useSession()
  const [storedPosId, setPosId] = useStoredState('posFilter')
  const [, setWorkingPosId] = useStoredState('workingPos')
  const pos = posUnits.find(({ id }) => id === storedPosId)

  function selectPos(posId) {
    setPosId(posId ?? null)
    if (posId) setWorkingPosId(posId)
  }
  return { pos, posId: pos?.id, selectPos }
}

/** The remembered POS of new documents. `pos` is undefined if the member has no active POS. */
export function useWorkingPos() {
  const { activePosUnits } = useSession()
  const [storedPosId, selectPos] = useStoredState('workingPos')
  const pos = activePosUnits.find(({ id }) => id === storedPosId) ?? activePosUnits[0]
  return { pos, posId: pos?.id, selectPos }
}
