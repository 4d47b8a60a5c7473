import { Big } from 'big.js'
import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useProduct } from '@/src/api/products'
import { useProductStock, useStockMovements } from '@/src/api/stock'
import {
  EmptyState,
  Header,
  HeaderAction,
  KpiCard,
  ListRow,
  PagedList,
  Row,
  Screen,
} from '@/src/components/common'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { useFormat } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { useWarehouses } from './useWarehouses'
import { WarehousePill } from './WarehousePicker'

const APPEARANCE_BY_KIND = {
  cancellation: { icon: 'close-circle-outline', tone: 'danger' },
  revaluation: { icon: 'calculator-outline', tone: 'neutral' },
}

export function StockMovementsScreen() {
  const { t } = useTranslation('stock')
  const { formatDay, toLocalTime } = useFormat()
  const params = useLocalSearchParams()
  const { productId } = params
  const [warehouseId, setWarehouseId] = useState(params.warehouseId)
  const warehouses = useWarehouses()
  const product = useProduct(productId).data
  const stock = useProductStock({ productId, warehouseId })
  const movements = useStockMovements({ productId, warehouseId })
  const showsWarehouse = !warehouseId && warehouses.length > 1

  const productAction = (
    <HeaderAction
      icon="pricetag-outline"
      label={t('movements.openProduct')}
      onPress={() => router.push(`/catalog/products/${productId}`)}
    />
  )
  const header = (
    <Header
      title={product?.name ?? t('title')}
      subtitle={t('movements.title')}
      actions={product && productAction}
    >
      <Row>
        <WarehousePill
          warehouses={warehouses}
          value={warehouseId}
          allowsAll
          onSelect={setWarehouseId}
        />
      </Row>
    </Header>
  )
  return (
    <Screen header={header}>
      <PagedList
        query={movements}
        onRefresh={() => Promise.all([movements.refetch(), stock.refetch()])}
        header={<StockTotals stock={stock.data} unit={product?.unit} />}
        getKey={(movement) => String(movement.sequence)}
        // The running quantity follows the posting order, not the documents' dates.
        getSectionTitle={(movement) => formatDay(toLocalTime(movement.createdAt).date)}
        renderRow={(movement) => (
          <MovementRow
            movement={movement}
            warehouse={showsWarehouse ? findById(warehouses, movement.warehouseId) : null}
          />
        )}
        emptyState={
          <EmptyState
            icon="swap-vertical-outline"
            title={t('movements.emptyTitle')}
            message={t('movements.emptyMessage')}
          />
        }
      />
    </Screen>
  )
}

/** `stock` is undefined while it loads. */
function StockTotals({ stock, unit }) {
  const { t } = useTranslation('stock')
  const { formatQuantity, formatValue } = useFormat()
  return (
    <Row align="stretch">
      <KpiCard
        label={t('movements.inStock')}
        value={formatValue(stock && formatQuantity(stock.quantity, unit), 'text')}
      />
      <KpiCard label={t('levels.value')} value={formatValue(stock?.value, 'money')} />
    </Row>
  )
}

function MovementRow({ movement, warehouse }) {
  const { t } = useTranslation('stock')
  const { formatQuantity, formatSignedMoney, formatSignedQuantity, formatTime } = useFormat()
  const { kind, documentType, quantity, unit } = movement
  const reference = `${movement.documentNumber} · ${formatTime(movement.createdAt)}`
  return (
    <ListRow
      {...(APPEARANCE_BY_KIND[kind] ?? APPEARANCE_BY_TYPE[documentType])}
      title={t(`codes:${kind in APPEARANCE_BY_KIND ? kind : documentType}`)}
      subtitle={warehouse ? `${reference}\n${warehouse.label}` : reference}
      value={
        kind === 'revaluation'
          ? formatSignedMoney(movement.value)
          : formatSignedQuantity(quantity, unit)
      }
      valueColor={Big(quantity).gt(0) ? 'success' : undefined}
      caption={t('movements.remaining', {
        quantity: formatQuantity(movement.runningQuantity, unit),
      })}
      onPress={() => router.push(`/documents/${movement.documentId}`)}
    />
  )
}
