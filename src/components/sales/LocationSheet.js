import { useTranslation } from 'react-i18next'
import { PickerSheet } from '@/src/components/common'
import { useActiveWarehouses } from '@/src/components/stock/useWarehouses'
import { findById } from '@/src/utils/records'
import { useSaleLocation } from './state/useSaleLocation'

/** Picks the POS and the warehouse in one step. */
export function LocationSheet({ onClose }) {
  const { t } = useTranslation('sales')
  const { warehouse, selectWarehouse } = useSaleLocation()
  const warehouses = useActiveWarehouses()
  const options = warehouses.map(({ id, name, posName }) => ({
    value: id,
    label: posName,
    subtitle: name,
    icon: 'storefront-outline',
  }))
  return (
    <PickerSheet
      title={t('fields.location')}
      options={options}
      value={warehouse.id}
      onSelect={(id) => selectWarehouse(findById(warehouses, id))}
      onClose={onClose}
    />
  )
}
