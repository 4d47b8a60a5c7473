import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDocuments } from '@/src/api/documents'
import { useDeleteProduct, useProduct, useUpdateProduct } from '@/src/api/products'
import { useProductStock } from '@/src/api/stock'
import {
  Banner,
  Header,
  HeaderAction,
  MenuSheet,
  PendingScreen,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useRecordRemoval } from '@/src/hooks/useRecordRemoval'
import { ProductDetails, ProductHistory, ProductStock } from './ProductSections'
import { ProductPrices } from './ProductPrices'
import { ProductSummary } from './ProductSummary'

const RECENT_DOCUMENT_COUNT = 5

export function ProductScreen() {
  const { t } = useTranslation('catalog')
  const product = useProduct(useLocalSearchParams().id)
  if (product.data) return <ProductOverview product={product.data} onRefresh={product.refetch} />
  return <PendingScreen title={t('product.title')} query={product} />
}

function ProductOverview({ product, onRefresh }) {
  const { t } = useTranslation('catalog')
  const canEdit = useSession().can('administer')
  const { id, name } = product
  const stock = useProductStock({ productId: id })
  const documents = useDocuments({ productId: id, limit: RECENT_DOCUMENT_COUNT })
  const menu = useDisclosure()
  const { deleteAction, inactiveBanner } = useRecordRemoval({
    namespace: 'catalog',
    name,
    deletion: useDeleteProduct(id),
    update: useUpdateProduct(id),
  })

  const duplicateAction = {
    icon: 'copy-outline',
    title: t('product.duplicate'),
    subtitle: t('product.duplicateHint'),
    onPress: () => router.push(`/catalog/edit/product?duplicateId=${id}`),
  }
  const actions = canEdit && (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('common:edit')}
        onPress={() => router.push(`/catalog/edit/product?id=${id}`)}
      />
      <HeaderAction icon="ellipsis-horizontal" label={t('common:more')} onPress={menu.open} />
    </>
  )
  return (
    <Screen header={<Header title={name} subtitle={product.category} actions={actions} />}>
      <ScreenContent
        onRefresh={() => Promise.all([onRefresh(), stock.refetch(), documents.refetch()])}
      >
        {!product.active && (
          <Banner {...inactiveBanner} action={canEdit && inactiveBanner.action} />
        )}
        <ProductSummary product={product} stock={stock.data} />
        {product.kind !== 'service' && <ProductStock product={product} query={stock} />}
        <ProductPrices product={product} />
        <ProductHistory productId={id} query={documents} />
        <ProductDetails product={product} />
      </ScreenContent>
      {menu.isOpen && (
        <MenuSheet title={name} actions={[duplicateAction, deleteAction]} onClose={menu.close} />
      )}
    </Screen>
  )
}
