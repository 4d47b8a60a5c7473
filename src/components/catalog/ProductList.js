import { router } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useTotalStockQuantities } from '@/src/api/stock'
import {
  ChipBar,
  FloatingButton,
  getInactiveBadge,
  ListRow,
  NoMatchesState,
  PagedList,
  ProductAvatar,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { listCategories } from '@/src/utils/categories'
import { filterBySearch } from '@/src/utils/search'
import { NoProductsState, openProductForm } from './NoProductsState'

/** The chips above the list: all active products, each category, and inactive products. */
function useProductFilters(products) {
  const { t } = useTranslation()
  return useMemo(() => {
    const activeProducts = products.filter((product) => product.active)
    const filters = [
      { value: 'all', label: t('all'), isMatch: (product) => product.active },
      ...listCategories(activeProducts).map((category) => ({
        value: `category:${category}`,
        label: category,
        isMatch: (product) => product.active && product.category === category,
      })),
    ]
    if (activeProducts.length < products.length)
      filters.push({ value: 'inactive', label: t('inactive'), isMatch: ({ active }) => !active })
    return filters
  }, [products, t])
}

export function ProductList({ search, onClearSearch }) {
  const { t } = useTranslation('catalog')
  const { can } = useSession()
  const catalog = useCatalog()
  const { products } = catalog.data ?? EMPTY_CATALOG
  const quantities = useTotalStockQuantities().data
  const filters = useProductFilters(products)
  const [filterValue, setFilterValue] = useState('all')
  const filter = filters.find(({ value }) => value === filterValue) ?? filters[0]
  // A search of all products also finds inactive ones, which keep their SKU and barcode.
  const searchesAll = Boolean(search) && filter.value === 'all'
  const matches = useMemo(
    () => filterBySearch(searchesAll ? products : products.filter(filter.isMatch), search),
    [filter, products, search, searchesAll],
  )

  function clearFilters() {
    setFilterValue('all')
    onClearSearch()
  }

  return (
    <>
      {filters.length > 1 && (
        <ChipBar options={filters} value={filter.value} onChange={setFilterValue} />
      )}
      <PagedList
        scrollResetKey={`${filter.value}:${search}`}
        query={catalog}
        items={matches}
        renderRow={(product) => <ProductRow product={product} quantities={quantities} />}
        emptyState={search ? <NoMatchesState onClear={clearFilters} /> : <NoProductsState />}
      />
      {can('administer') && (matches.length > 0 || Boolean(search)) && (
        <FloatingButton label={t('products.add')} onPress={openProductForm} />
      )}
    </>
  )
}

function ProductRow({ product, quantities }) {
  const { t } = useTranslation('catalog')
  const { formatMoney, formatQuantity } = useFormat()
  const { id, name, sku, category, kind, unit } = product

  function describeStock() {
    if (kind === 'service') return t('codes:service')
    if (!quantities) return undefined
    return t('common:productPicker.inStock', {
      quantity: formatQuantity(quantities[id] ?? 0, unit),
    })
  }

  return (
    <ListRow
      leading={<ProductAvatar name={name} />}
      title={name}
      subtitle={[sku, category].filter(Boolean).join(' · ')}
      value={formatMoney(product.basePrice)}
      caption={describeStock()}
      badge={getInactiveBadge(product)}
      onPress={() => router.push(`/catalog/products/${id}`)}
    />
  )
}
