import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  Card,
  Chip,
  DetailRow,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryContent,
  Row,
  Section,
} from '@/src/components/common'
import { DocumentRow } from '@/src/components/documents/DocumentRow'
import { buildEditorRoute } from '@/src/components/documents/documentRoutes'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { StockLevelRow } from '@/src/components/stock/StockLevelRow'
import { useWarehouses } from '@/src/components/stock/useWarehouses'
import { useFormat } from '@/src/context/SessionContext'

/** `query` is the result of `useProductStock`. */
export function ProductStock({ product, query }) {
  const { t } = useTranslation('catalog')
  const { formatQuantity } = useFormat()
  const warehouses = useWarehouses()
  const quantity = query.data && formatQuantity(query.data.quantity, product.unit)
  const documentTypes = ['purchase', warehouses.length > 1 && 'transfer', 'adjustment']

  function renderLevels({ levels }) {
    if (levels.length === 0) {
      return (
        <ListRow
          icon="cube-outline"
          tone="neutral"
          title={t('product.noStockTitle')}
          subtitle={t('product.noStockMessage')}
        />
      )
    }
    return warehouses.map(({ id, name, posName }) => {
      const level = levels.find(({ warehouseId }) => warehouseId === id)
      const row = { icon: 'cube-outline', tone: 'info', title: posName, subtitle: name }
      return level && <StockLevelRow key={id} level={level} {...row} />
    })
  }

  return (
    <Section title={t('product.stock')} detail={quantity && t('product.stockTotal', { quantity })}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(stock) => <ListCard>{renderLevels(stock)}</ListCard>}
      </QueryContent>
      {product.active && (
        <Row gap="sm" isWrapping>
          {documentTypes.filter(Boolean).map((type) => (
            <Chip
              key={type}
              icon={APPEARANCE_BY_TYPE[type].icon}
              label={t(`product.stockActions.${type}`)}
              onPress={() => router.push(buildEditorRoute({ type, productId: product.id }))}
            />
          ))}
        </Row>
      )}
    </Section>
  )
}

export function ProductHistory({ productId, query }) {
  const { t } = useTranslation('catalog')
  if (query.data?.length === 0) return null
  return (
    <Section title={t('product.history')}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(documents) => (
          <ListCard>
            {documents.map((summary) => (
              <DocumentRow key={summary.id} document={summary} showsDate />
            ))}
            {query.hasNextPage && (
              <ListRow
                title={t('product.fullHistory')}
                titleColor="primary"
                onPress={() => router.push(`/documents?productId=${productId}`)}
              />
            )}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  )
}

export function ProductDetails({ product }) {
  const { t } = useTranslation('catalog')
  const { formatQuantity } = useFormat()
  const { name, kind, category, sku, barcode, reorderLevel, unit } = product
  const valuesByField = {
    name,
    kind: t(`codes:${kind}`),
    category,
    sku,
    barcode,
    reorderLevel: reorderLevel && formatQuantity(reorderLevel, unit),
  }
  return (
    <Section title={t('product.details')}>
      <Card gap="sm">
        {Object.entries(valuesByField)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <DetailRow key={field} label={t(`fields.${field}`)} value={value} />
          ))}
      </Card>
    </Section>
  )
}
