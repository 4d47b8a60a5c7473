import { useTranslation } from 'react-i18next'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { HeaderPill } from './Header'
import { PickerSheet } from './PickerSheet'

export function toPosOption(pos) {
  return { value: pos.id, label: pos.name, subtitle: pos.address, icon: 'storefront-outline' }
}

/** A header pill that picks one of `options`. With one option it only shows that. */
export function PickerPill({ icon, title, options, value, onSelect }) {
  const picker = useDisclosure()
  const selectedOption = options.find((option) => option.value === value) ?? options[0]
  if (!selectedOption) return null
  return (
    <>
      <HeaderPill
        icon={icon}
        label={selectedOption.label}
        onPress={options.length > 1 ? picker.open : undefined}
      />
      {picker.isOpen && (
        <PickerSheet
          title={title}
          options={options}
          value={value}
          onSelect={onSelect}
          onClose={picker.close}
        />
      )}
    </>
  )
}

/** A header pill that picks one POS, or all of them with an undefined `posId`. */
export function PosFilterPill({ posId, onSelect }) {
  const { t } = useTranslation()
  const { posUnits } = useSession()
  const options = posUnits.map(toPosOption)
  if (options.length > 1)
    options.unshift({ value: undefined, label: t('allStores'), icon: 'business-outline' })
  return <PosPill options={options} value={posId} onSelect={onSelect} />
}

export function PosPill(props) {
  const { t } = useTranslation()
  return <PickerPill icon="storefront-outline" title={t('store')} {...props} />
}

/** The header pill of `usePosFilter`. */
export function PosFilter() {
  const { posId, selectPos } = usePosFilter()
  return <PosFilterPill posId={posId} onSelect={selectPos} />
}
