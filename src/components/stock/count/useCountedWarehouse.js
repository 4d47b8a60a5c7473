import { useState } from 'react'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { useActiveWarehouses } from '../useWarehouses'
import { hasUnfinishedCount } from './useStockCount'

/** Starts on the given warehouse, or else on one with an unfinished count, or the working POS's. */
export function useCountedWarehouse({ posId, warehouseId: requestedId }) {
  const storage = useMemberStorage()
  const workingPosId = useWorkingPos().posId
  const warehouses = useActiveWarehouses()
  const [warehouseId, selectWarehouse] = useState(() => {
    const candidates = warehouses.filter((warehouse) => !posId || warehouse.posId === posId)
    const initialWarehouse =
      candidates.find(({ id }) => id === requestedId) ??
      candidates.find(({ id }) => hasUnfinishedCount(storage, id)) ??
      warehouses.find((warehouse) => warehouse.posId === (posId ?? workingPosId)) ??
      warehouses[0]
    return initialWarehouse?.id
  })
  return { warehouses, warehouseId, selectWarehouse }
}
