import { useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { useStoredState } from './useStoredState'
import { useWorkingPos } from './useWorkingPos'

/** The remembered POS filter of lists and reports. `posId` is undefined for "All stores". */
export function usePosFilter() {
  const { posUnits } = useSession()
  const [storedPosId, setPosId] = useStoredState('posFilter')
  const workingPos = useWorkingPos()
  const pos = findById(posUnits, storedPosId)

  function selectPos(posId) {
    setPosId(posId ?? null)
    if (posId) workingPos.selectPos(posId)
  }
  return { posId: pos?.id, selectPos }
}
