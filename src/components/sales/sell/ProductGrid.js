import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useCatalog } from '@/src/api/catalog'
import { useStockQuantities } from '@/src/api/stock'
import { ChipBar, NoMatchesState, ScreenContent, ListCell } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useRefreshControl } from '@/src/hooks/useRefreshControl'
import { listCategories } from '@/src/utils/categories'
import { resolvePrice } from '@/src/utils/pricing'
import { filterBySearch } from '@/src/utils/search'
import { usePriceContext } from '../state/useSale'
import { useSaleLocation } from '../state/useSaleLocation'
import { EmptyCatalogState } from './GridStates'
import { useSearch } from './ProductSearch'
import { ProductTile, TILE_MARGIN } from './ProductTile'

const getId = (product) => product.id
const DRAW_DISTANCE = 200
const NO_POSITION_MAINTENANCE = { disabled: true }

const CategoryBar = memo(function CategoryBar({ categories, value, onChange }) {
  const { t } = useTranslation()
  if (categories.length === 0) return null
  const options = categories.map((category) => ({ value: category, label: category }))
  const allOption = { value: null, label: t('all') }
  return <ChipBar options={[allOption, ...options]} value={value} onChange={onChange} />
})

/** A search covers every category, so that a product is never missed for being in another. */
function useProductFilter(allProducts, search) {
  const [selectedCategory, setCategory] = useState(null)
  const products = useMemo(() => allProducts.filter((product) => product.active), [allProducts])
  const categories = useMemo(() => listCategories(products), [products])
  const category = !search && categories.includes(selectedCategory) ? selectedCategory : null
  const matches = useMemo(
    () =>
      category
        ? products.filter((product) => product.category === category)
        : filterBySearch(products, search),
    [category, products, search],
  )
  return { hasProducts: products.length > 0, matches, categories, category, setCategory }
}

/** Does not subscribe to the cart's lines: each tile reads its own quantity. */
export function ProductGrid({ onAdd, onEdit }) {
  const { search, setSearch } = useSearch()
  const catalog = useCatalog()
  const stock = useStockQuantities(useSaleLocation().warehouse.id)
  const priceContext = usePriceContext()
  const filter = useProductFilter(catalog.data.products, search)
  const { category, setCategory } = filter
  const refreshControl = useRefreshControl(() => Promise.all([catalog.refetch(), stock.refetch()]))
  const listRef = useRef(null)
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [category, search])
  const selectCategory = useCallback(
    (value) => {
      setSearch('')
      setCategory(value)
    },
    [setSearch, setCategory],
  )

  if (!filter.hasProducts) {
    return (
      <ScreenContent onRefresh={catalog.refetch}>
        <EmptyCatalogState />
      </ScreenContent>
    )
  }

  const quantities = stock.data
  const renderTile = ({ item: product }) => (
    <ProductTile
      product={product}
      unitPrice={resolvePrice(product, priceContext).unitPrice}
      stockQuantity={quantities && (quantities[product.id] ?? '0')}
      onAdd={onAdd}
      onEdit={onEdit}
    />
  )
  return (
    <>
      <CategoryBar categories={filter.categories} value={category} onChange={selectCategory} />
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={filter.matches}
        numColumns={2}
        // A keystroke can replace every mounted tile, so a search mounts none off screen.
        drawDistance={search ? 0 : DRAW_DISTANCE}
        renderItem={renderTile}
        keyExtractor={getId}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoMatchesState onClear={() => selectCategory(null)} />
          </View>
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
      />
    </>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - TILE_MARGIN, paddingVertical: spacing.xs },
  empty: { padding: TILE_MARGIN },
})
