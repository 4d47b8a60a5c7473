import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, ListRow, SearchSheet, SegmentedControl } from '@/src/components/common'
import { PRICE_SCOPES } from '@/src/utils/pricing'
import { PriceOwnerAvatar } from './PriceOwnerAvatar'
import { usePriceOwners } from './usePriceOwners'

/** Picks an agent, a customer or a POS, and calls `onSelect({ scope, scopeId })`. */
export function PriceOwnerSheet({ onSelect, onClose }) {
  const { t } = useTranslation('catalog')
  const { ownersByScope } = usePriceOwners()
  const [scope, setScope] = useState('customer')
  const owners = useMemo(
    () => ownersByScope[scope].filter((owner) => owner.active),
    [ownersByScope, scope],
  )
  const scopeOptions = PRICE_SCOPES.map((value) => ({ value, label: t(`codes:${value}`) }))

  function selectOwner(scopeId) {
    onClose()
    onSelect({ scope, scopeId })
  }

  return (
    <SearchSheet
      title={t('owners.title')}
      records={owners}
      renderHeader={() => (
        <SegmentedControl options={scopeOptions} value={scope} onChange={setScope} />
      )}
      renderRow={({ id, name }) => (
        <ListRow
          leading={<PriceOwnerAvatar scope={scope} name={name} />}
          title={name}
          onPress={() => selectOwner(id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('owners.emptyTitle')}
          message={t('owners.emptyMessage')}
        />
      }
      onClose={onClose}
    />
  )
}
