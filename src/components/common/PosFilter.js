import { useTranslation } from 'react-i18next'
import { useSession } from '@/src/context/SessionContext'
import { usePosFilter } from '@/src/hooks/usePosFilter'
import { PickerPill } from './PickerPill'

export function toPosOption(pos) {
  return { value: pos.id, label: pos.name, subtitle: pos.address, icon: 'storefront-outline' }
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
