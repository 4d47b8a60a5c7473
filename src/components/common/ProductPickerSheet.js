import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useStockQuantities } from '@/src/api/stock'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { ProductAvatar } from './Avatar'
import { EmptyState } from './EmptyState'
import { ListRow } from './ListRow'
import { SearchSheet } from './PickerSheet'
import { QueryFallback } from './QueryContent'
import { ScannerSheet } from './ScannerSheet'

/** Picks or scans an active product. With `warehouseId`, each row shows its stock there. */
export function ProductPickerSheet({
  warehouseId,
  excludesServices,
  emptyAction,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation()
  const { formatQuantity } = useFormat()
  const catalog = useCatalog()
  const quantities = useStockQuantities(warehouseId).data
  const scanner = useDisclosure()
  const allProducts = catalog.data?.products
  const products = useMemo(
    () =>
      (allProducts ?? []).filter(
        ({ active, kind }) => active && !(excludesServices && kind === 'service'),
      ),
    [allProducts, excludesServices],
  )

  function selectProduct(product) {
    onClose()
    onSelect(product)
  }

  function describeStock({ id, kind, unit }) {
    if (!quantities || kind === 'service') return undefined
    return t('productPicker.inStock', { quantity: formatQuantity(quantities[id] ?? 0, unit) })
  }

  const emptyState = (
    <EmptyState
      icon="pricetag-outline"
      title={t('productPicker.emptyTitle')}
      message={t('productPicker.emptyMessage')}
      action={emptyAction}
    />
  )
  return (
    <SearchSheet
      title={t('productPicker.title')}
      placeholder={t('productPicker.search')}
      searchAction={{ icon: 'barcode-outline', label: t('scanner.title'), onPress: scanner.open }}
      records={products}
      renderRow={(product) => (
        <ListRow
          leading={<ProductAvatar name={product.name} />}
          title={product.name}
          subtitle={product.sku}
          caption={describeStock(product)}
          onPress={() => selectProduct(product)}
        />
      )}
      emptyState={catalog.data ? emptyState : <QueryFallback query={catalog} />}
      onClose={onClose}
    >
      {scanner.isOpen && (
        <ScannerSheet products={products} onScan={selectProduct} onClose={scanner.close} />
      )}
    </SearchSheet>
  )
}
