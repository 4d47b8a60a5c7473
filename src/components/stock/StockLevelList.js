import { keepPreviousData } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStockLevels, useStockSummary } from '@/src/api/stock'
import {
  Chip,
  EmptyState,
  FloatingButton,
  NoMatchesState,
  PagedList,
  ProductAvatar,
  Row,
  SearchField,
} from '@/src/components/common'
import { buildEditorRoute } from '@/src/components/documents/documentRoutes'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { findById } from '@/src/utils/records'
import { StockLevelRow } from './StockLevelRow'
import { StockSummary } from './StockSummary'
import { useWarehouses } from './useWarehouses'
import { WarehousePickerSheet } from './WarehousePicker'

const NO_FILTERS = { search: '', warehouseId: undefined, isLow: false }
const SHRINK_STYLE = { flexShrink: 1 }

const getLevelKey = (level) => `${level.warehouseId}:${level.productId}`

/** The stock levels of one POS, or of the whole scope, under their totals and filters. */
export function StockLevelList({ posId, initialFilters }) {
  const { t } = useTranslation('stock')
  const warehouses = useWarehouses(posId)
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters })
  // A warehouse that was chosen in another POS no longer applies.
  const warehouseId = findById(warehouses, filters.warehouseId)?.id
  const search = useDebouncedValue(filters.search)
  const { isLow } = filters
  const placeholderData = useIsOnline() ? keepPreviousData : undefined
  const levels = useStockLevels({ posId, warehouseId, search, isLow }, { placeholderData })
  const summary = useStockSummary({ posId, warehouseId })
  const showsWarehouse = !warehouseId && warehouses.length > 1
  const isEmpty = levels.data?.length === 0 && !levels.isPlaceholderData && !search && !isLow
  const countAction = {
    label: t('count.start'),
    onPress: () => router.push({ pathname: '/stock/count', params: { posId, warehouseId } }),
  }

  const header = (
    <>
      <StockSummary summary={summary.data} />
      <StockFilters
        warehouses={warehouses}
        filters={{ ...filters, warehouseId }}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
    </>
  )
  return (
    <>
      <PagedList
        query={levels}
        getKey={getLevelKey}
        onRefresh={() => Promise.all([levels.refetch(), summary.refetch()])}
        header={isEmpty && !warehouseId ? null : header}
        renderRow={(level) => (
          <StockLevelRow
            level={level}
            leading={<ProductAvatar name={level.productName} />}
            title={level.productName}
            subtitle={showsWarehouse ? findById(warehouses, level.warehouseId)?.label : level.sku}
          />
        )}
        emptyState={
          <EmptyStockState
            filters={{ posId, search, isLow }}
            countAction={countAction}
            onClear={() => setFilters(NO_FILTERS)}
          />
        }
      />
      {!isEmpty && <FloatingButton icon="barcode-outline" {...countAction} />}
    </>
  )
}

function StockFilters({ warehouses, filters: { search, warehouseId, isLow }, onChange }) {
  const { t } = useTranslation('stock')
  const picker = useDisclosure()
  return (
    <>
      <SearchField
        value={search}
        onChange={(text) => onChange({ search: text })}
        placeholder={t('common:productPicker.search')}
      />
      <Row gap="sm">
        {warehouses.length > 1 && (
          <Chip
            icon="cube-outline"
            label={findById(warehouses, warehouseId)?.label ?? t('allWarehouses')}
            isSelected={Boolean(warehouseId)}
            onPress={picker.open}
            style={SHRINK_STYLE}
          />
        )}
        <Chip
          icon="alert-circle-outline"
          label={t('levels.low')}
          isSelected={isLow}
          onPress={() => onChange({ isLow: !isLow })}
        />
        {picker.isOpen && (
          <WarehousePickerSheet
            warehouses={warehouses}
            value={warehouseId}
            allowsAll
            onSelect={(id) => onChange({ warehouseId: id })}
            onClose={picker.close}
          />
        )}
      </Row>
    </>
  )
}

function EmptyStockState({ filters: { posId, search, isLow }, countAction, onClear }) {
  const { t } = useTranslation('stock')
  if (search) return <NoMatchesState onClear={onClear} />
  if (isLow) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('levels.noneLowTitle')}
        message={t('levels.noneLowMessage')}
        action={{ label: t('common:clearFilters'), variant: 'secondary', onPress: onClear }}
      />
    )
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('levels.emptyTitle')}
      message={t('levels.emptyMessage')}
      secondaryAction={{
        label: t('buy'),
        onPress: () => router.push(buildEditorRoute({ type: 'purchase', posId })),
      }}
      action={countAction}
    />
  )
}
