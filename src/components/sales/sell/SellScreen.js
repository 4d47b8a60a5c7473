import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { ScannerSheet, Screen, StatusScreen } from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { LineSheet } from '../cart/LineSheet'
import { SaleGuard } from '../SaleGuard'
import { useCartValue } from '../state/useCart'
import { GridSkeleton } from './GridStates'
import { ProductGrid } from './ProductGrid'
import { ProductSearchField, SearchProvider } from './ProductSearch'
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
  const { products } = useCatalog().data
  const scanner = useDisclosure()
  const { addProduct, editProduct, editedLine, closeEditor } = useProductEntry()

  const header = (
    <SellHeader {...headerProps}>
      <ProductSearchField products={products} onAdd={addProduct} onOpenScanner={scanner.open} />
    </SellHeader>
  )
  return (
    <SearchProvider>
      <Screen header={header} footer={<SellFooter />}>
        <ProductGrid onAdd={addProduct} onEdit={editProduct} />
        {scanner.isOpen && !editedLine && (
          <ScannerSheet products={products} onScan={addProduct} onClose={scanner.close} />
        )}
        {editedLine && <LineSheet cartLine={editedLine} onClose={closeEditor} />}
      </Screen>
    </SearchProvider>
  )
}
