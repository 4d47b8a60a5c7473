import { useTranslation } from 'react-i18next'
import { PickerPill, PickerSheet } from '@/src/components/common'
import { toWarehouseOption } from './useWarehouses'

/** With several warehouses, `allowsAll` adds an option that selects undefined. */
function usePickerProps(warehouses, allowsAll) {
  const { t } = useTranslation('stock')
  const options = warehouses.map(toWarehouseOption)
  if (allowsAll && options.length > 1)
    options.unshift({ label: t('allWarehouses'), icon: 'business-outline' })
  return { title: t('warehouse'), options }
}

export function WarehousePickerSheet({ warehouses, allowsAll, ...sheetProps }) {
  return <PickerSheet {...usePickerProps(warehouses, allowsAll)} {...sheetProps} />
}

export function WarehousePill({ warehouses, allowsAll, ...pillProps }) {
  return (
    <PickerPill icon="cube-outline" {...usePickerProps(warehouses, allowsAll)} {...pillProps} />
  )
}
