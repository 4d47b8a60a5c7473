import { Header, HeaderPill } from '@/src/components/common'
import { useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { LocationSheet } from '../LocationSheet'
import { useCartValue } from '../state/useCart'
import { useSaleCustomer } from '../state/useSale'
import { useSaleLocation } from '../state/useSaleLocation'

export function SellHeader(headerProps) {
  const { pos, warehouse } = useSaleLocation()
  const customer = useSaleCustomer()
  const date = useCartValue((cart) => cart.date)
  const { formatDate } = useFormat()
  const picker = useDisclosure()
  const openPicker = useActiveWarehouses().length > 1 ? picker.open : undefined
  return (
    <>
      <Header
        subtitle={[date && formatDate(date), warehouse.name, customer?.name]
          .filter(Boolean)
          .join(' · ')}
        actions={<HeaderPill icon="storefront-outline" label={pos.name} onPress={openPicker} />}
        {...headerProps}
      />
      {picker.isOpen && <LocationSheet onClose={picker.close} />}
    </>
  )
}
