import { useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useCallback, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { ScannerSheet, Screen, SearchField } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { findProductByCode } from '@/src/utils/search'
import { LineSheet } from '../cart/LineSheet'
import { SaleGuard, StatusScreen } from '../SaleGuard'
import { useCartValue } from '../state/useCart'
import { GridSkeleton } from './GridStates'
import { ProductGrid } from './ProductGrid'
import { SaleLoader } from './SaleLoader'
import { SellFooter } from './SellFooter'
import { SellHeader } from './SellHeader'
import { UnconfirmedSale } from './UnconfirmedSale'
import { useProductEntry } from './useProductEntry'

export function SellTabScreen() {
  return <SellRoute navigation="none" />
}

export function SellScreen() {
  return <SellRoute navigation="close" />
}

function SellRoute({ navigation }) {
  const { t } = useTranslation('sales')
  const { draftId, duplicateId, contactId } = useLocalSearchParams()
  const isPostUnconfirmed = useCartValue((cart) => cart.isPostUnconfirmed)
  // While Payment is on top, it is still waiting for the post's reply.
  const isFocused = useIsFocused()
  const headerProps = { title: t('sell.title'), navigation }
  const sourceId = draftId ?? duplicateId ?? contactId

  if (isPostUnconfirmed && isFocused) {
    return (
      <StatusScreen {...headerProps}>
        <UnconfirmedSale />
      </StatusScreen>
    )
  }
  return (
    <SaleGuard {...headerProps} skeleton={<GridSkeleton />}>
      {sourceId ? (
        <StatusScreen {...headerProps}>
          <SaleLoader key={sourceId} {...{ draftId, duplicateId, contactId }} />
        </StatusScreen>
      ) : (
        <ProductBrowser headerProps={headerProps} />
      )}
    </SaleGuard>
  )
}

function ProductBrowser({ headerProps }) {
  const { t } = useTranslation()
  const { products } = useCatalog().data
  const [search, setSearch] = useState('')
  const deferredSearch = useDeferredValue(search)
  const scanner = useDisclosure()
  const { addProduct, editProduct, editedLine, closeEditor } = useProductEntry()
  // The next item, or the next sale, starts from the whole catalog.
  useFocusEffect(useCallback(() => setSearch(''), []))

  // A hardware scanner types the code and then Enter.
  function addTypedCode() {
    const product = findProductByCode(products, search)
    if (!product) return
    addProduct(product)
    setSearch('')
  }

  const header = (
    <SellHeader {...headerProps}>
      <SearchField
        value={search}
        onChange={setSearch}
        onSubmitEditing={addTypedCode}
        placeholder={t('productPicker.search')}
        action={{ icon: 'barcode-outline', label: t('scanner.title'), onPress: scanner.open }}
      />
    </SellHeader>
  )
  return (
    <Screen header={header} footer={<SellFooter />}>
      <ProductGrid
        search={deferredSearch}
        onSearchChange={setSearch}
        onAdd={addProduct}
        onEdit={editProduct}
      />
      {scanner.isOpen && !editedLine && (
        <ScannerSheet products={products} onScan={addProduct} onClose={scanner.close} />
      )}
      {editedLine && <LineSheet cartLine={editedLine} onClose={closeEditor} />}
    </Screen>
  )
}
