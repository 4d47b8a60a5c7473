import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import {
  EmptyState,
  FloatingButton,
  Header,
  NoMatchesState,
  PagedList,
  ProductAvatar,
  Screen,
  SearchField,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { PRICE_SCOPES } from '@/src/utils/pricing'
import { filterBySearch } from '@/src/utils/search'
import { PriceRow } from './PriceRow'
import { PriceSheet } from './PriceSheet'
import { usePriceOwners } from './usePriceOwners'
import { usePrices } from './usePrices'

export function PriceListScreen() {
  const { scope, scopeId } = useLocalSearchParams()
  if (!PRICE_SCOPES.includes(scope) || !scopeId) return <Redirect href="/catalog" />
  return <PriceList owner={{ scope, scopeId }} />
}

function PriceList({ owner }) {
  const { t } = useTranslation('catalog')
  const { formatMoney } = useFormat()
  const canEdit = useSession().can('administer')
  const catalog = useCatalog()
  const name = usePriceOwners().getOwnerName(owner)
  const prices = usePrices('scopeId', owner.scopeId)
  const [search, setSearch] = useState('')
  const [editedPrice, setEditedPrice] = useState(null)
  const addAction = { label: t('prices.add'), onPress: () => setEditedPrice(owner) }

  function selectPrice(price) {
    if (canEdit) setEditedPrice(price)
    else router.push(`/catalog/products/${price.productId}`)
  }

  const header = (
    <Header title={name} subtitle={t(`prices.subtitles.${owner.scope}`)}>
      {prices.length > 0 && (
        <SearchField value={search} onChange={setSearch} placeholder={t('products.search')} />
      )}
    </Header>
  )
  const emptyState = (
    <EmptyState
      icon="pricetags-outline"
      title={t('prices.emptyTitle')}
      message={t(`prices.emptyMessages.${owner.scope}`, { name })}
      action={canEdit && addAction}
    />
  )
  return (
    <Screen header={header}>
      <PagedList
        query={catalog}
        scrollResetKey={search}
        items={filterBySearch(prices, search)}
        getSectionTitle={({ status }) => t(`prices.statuses.${status}`)}
        renderRow={(price) => (
          <PriceRow
            price={price}
            leading={<ProductAvatar name={price.product.name} />}
            title={price.product.name}
            description={t('prices.base', { price: formatMoney(price.product.basePrice) })}
            onPress={() => selectPrice(price)}
          />
        )}
        emptyState={search ? <NoMatchesState onClear={() => setSearch('')} /> : emptyState}
      />
      {canEdit && prices.length > 0 && <FloatingButton {...addAction} />}
      {editedPrice && <PriceSheet override={editedPrice} onClose={() => setEditedPrice(null)} />}
    </Screen>
  )
}
