import { useMemo } from 'react'
import { useSession } from '@/src/context/SessionContext'

/**
 * The member's warehouses, in one POS if `posId` is given. `label` names the POS when there are
 * several, and `active` is false in an inactive POS.
 */
export function useWarehouses(posId) {
  const { posUnits } = useSession()
  return useMemo(() => {
    const matchingUnits = posUnits.filter(({ id }) => !posId || id === posId)
    return matchingUnits.flatMap((pos) =>
      pos.warehouses.map((warehouse) => ({
        ...warehouse,
        posName: pos.name,
        active: warehouse.active && pos.active,
        label: matchingUnits.length > 1 ? `${pos.name} · ${warehouse.name}` : warehouse.name,
      })),
    )
  }, [posId, posUnits])
}

export function useActiveWarehouses(posId) {
  return useWarehouses(posId).filter((warehouse) => warehouse.active)
}

export function toWarehouseOption({ id, label }) {
  return { value: id, label, icon: 'cube-outline', tone: 'info' }
}
