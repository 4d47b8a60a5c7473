import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import {
  Header,
  HeaderAction,
  ScannerSheet,
  Screen,
  SearchField,
  SegmentBar,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { PriceListIndex } from './prices/PriceListIndex'
import { ProductList } from './ProductList'

const VIEWS = {
  products: { List: ProductList, importEntity: 'products' },
  priceLists: { List: PriceListIndex, importEntity: 'price-overrides' },
}

export function CatalogScreen() {
  const { t } = useTranslation('catalog')
  const { can } = useSession()
  const { products } = useCatalog().data ?? EMPTY_CATALOG
  const [view, setView] = useState('products')
  const [search, setSearch] = useState('')
  const scanner = useDisclosure()
  const { List, importEntity } = VIEWS[view]

  function selectView(name) {
    setView(name)
    setSearch('')
  }

  function openScannedProduct({ id }) {
    scanner.close()
    router.push(`/catalog/products/${id}`)
  }

  const importAction = (
    <HeaderAction
      label={t('import')}
      onPress={() => router.push(`/import?entity=${importEntity}`)}
    />
  )
  const scanAction = {
    icon: 'barcode-outline',
    label: t('common:scanner.title'),
    onPress: scanner.open,
  }
  const header = (
    <Header title={t('title')} actions={can('administer') && importAction}>
      <SearchField
        value={search}
        onChange={setSearch}
        placeholder={t(`${view}.search`)}
        action={view === 'products' && scanAction}
      />
    </Header>
  )
  return (
    <Screen header={header}>
      <SegmentBar
        options={Object.keys(VIEWS).map((name) => ({ value: name, label: t(`${name}.title`) }))}
        value={view}
        onChange={selectView}
      />
      <List search={search} onClearSearch={() => setSearch('')} />
      {scanner.isOpen && (
        <ScannerSheet products={products} onScan={openScannedProduct} onClose={scanner.close} />
      )}
    </Screen>
  )
}
