import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useCreateProduct, useProduct, useUpdateProduct } from '@/src/api/products'
import { FormScreen, Header, PendingScreen } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { goBack } from '@/src/utils/navigation'
import { CodeFields, NameFields, PriceFields, StockFields } from './ProductFields'
import {
  buildFormValues,
  buildRequestBody,
  findMostUsedTaxRateId,
  productSchema,
} from './productForm'

const UNIQUE_FIELDS = { id: undefined, sku: null, barcode: null }

/** Edits the product `id`, or creates one, optionally as a copy of the product `duplicateId`. */
export function ProductFormScreen() {
  const { t } = useTranslation('catalog')
  const { id, duplicateId } = useLocalSearchParams()
  const catalog = useCatalog()
  const product = useProduct(id ?? duplicateId)
  const query = id || duplicateId ? product : catalog
  const title = t(id ? 'form.edit' : 'products.add')

  function getInitialProduct() {
    if (id) return product.data
    if (duplicateId) return { ...product.data, ...UNIQUE_FIELDS }
    return { taxRateId: findMostUsedTaxRateId(catalog.data.products) }
  }

  if (!query.data) return <PendingScreen title={title} navigation="close" query={query} />
  return <ProductForm title={title} product={getInitialProduct()} />
}

function ProductForm({ title, product }) {
  const { t } = useTranslation('catalog')
  const { showSuccess } = useFeedback()
  const { pos } = useWorkingPos()
  const newId = useGeneratedId()
  const createProduct = useCreateProduct()
  const updateProduct = useUpdateProduct(product.id)
  const isNew = !product.id

  async function addProduct(body) {
    await createProduct.mutateAsync({ id: newId, ...body })
    showSuccess(t('form.added'), {
      label: t('form.addAnother'),
      onPress: () => router.push('/catalog/edit/product'),
    })
  }

  async function saveProduct(body) {
    await updateProduct.mutateAsync(body)
    showSuccess(t('form.saved'))
  }

  const apiForm = useApiForm({
    schema: productSchema,
    defaultValues: buildFormValues(product, pos.warehouseIds[0]),
    async onSubmit(values) {
      const body = buildRequestBody(values)
      await (isNew ? addProduct(body) : saveProduct(body))
      goBack()
    },
  })

  return (
    <FormScreen
      {...apiForm}
      header={<Header title={title} navigation="close" />}
      submitLabel={isNew ? t('form.add') : undefined}
    >
      <NameFields isNew={isNew} />
      <PriceFields />
      <StockFields isNew={isNew} />
      <CodeFields />
    </FormScreen>
  )
}
