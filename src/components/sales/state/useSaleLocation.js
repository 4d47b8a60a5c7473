import { useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useSession } from '@/src/context/SessionContext'
import { useStoredState } from '@/src/hooks/useStoredState'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { findById } from '@/src/utils/records'
import { useCartActions, useCartValue } from './useCart'

/** The cart's POS and warehouse, or else the remembered ones. Undefined without an active POS. */
export function useSaleLocation() {
  const { activePosUnits } = useSession()
  const { pos: workingPos, selectPos } = useWorkingPos()
  const { changeCart } = useCartActions()
  const [warehouseIdsByPos, setWarehouseIdsByPos] = useStoredState('saleWarehouses')
  const cartPosId = useCartValue((cart) => cart.posId)
  const cartWarehouseId = useCartValue((cart) => cart.warehouseId)

  const pos = findById(activePosUnits, cartPosId) ?? workingPos
  const warehouses = useActiveWarehouses(pos?.id)
  const warehouse =
    findById(warehouses, cartWarehouseId ?? warehouseIdsByPos?.[pos?.id]) ?? warehouses[0]

  function selectWarehouse({ id, posId }) {
    selectPos(posId)
    setWarehouseIdsByPos({ ...warehouseIdsByPos, [posId]: id })
    changeCart({ posId, warehouseId: id })
  }
  return { pos, warehouse, selectWarehouse }
}
