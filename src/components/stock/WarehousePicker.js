import { useTranslation } from 'react-i18next'
import { HeaderPill, PickerSheet } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { toWarehouseOption } from './useWarehouses'

/** `allowsAll` adds an option that selects undefined. */
export function WarehousePickerSheet({ warehouses, allowsAll, ...sheetProps }) {
  const { t } = useTranslation('stock')
  const options = warehouses.map(toWarehouseOption)
  if (allowsAll) options.unshift({ label: t('allWarehouses'), icon: 'business-outline' })
  return <PickerSheet title={t('warehouse')} options={options} {...sheetProps} />
}

/** A header pill that picks one of `warehouses`. With one warehouse it only shows that. */
export function WarehousePill({ warehouses, value, ...sheetProps }) {
  const { t } = useTranslation('stock')
  const picker = useDisclosure()
  const hasChoice = warehouses.length > 1
  const warehouse = hasChoice ? warehouses.find(({ id }) => id === value) : warehouses[0]
  return (
    <>
      <HeaderPill
        icon="cube-outline"
        label={warehouse?.label ?? t('allWarehouses')}
        onPress={hasChoice ? picker.open : undefined}
      />
      {picker.isOpen && (
        <WarehousePickerSheet
          warehouses={warehouses}
          value={value}
          onClose={picker.close}
          {...sheetProps}
        />
      )}
    </>
  )
}
