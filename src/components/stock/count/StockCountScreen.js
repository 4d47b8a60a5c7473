import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useStockQuantities } from '@/src/api/stock'
import {
  Button,
  ChipBar,
  EmptyState,
  Header,
  HeaderAction,
  NoMatchesState,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  SearchField,
  StatusScreen,
} from '@/src/components/common'
import { NoProductsState } from '@/src/components/catalog/NoProductsState'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { WarehousePill } from '../WarehousePicker'
import { CountRow } from './CountRow'
import { CountScanner } from './CountScanner'
import { CountSheet } from './CountSheet'
import { useCountedWarehouse } from './useCountedWarehouse'
import { useCountFilters } from './useCountFilters'
import { useStockCount } from './useStockCount'

export function StockCountScreen() {
  const { t } = useTranslation('stock')
  const selection = useCountedWarehouse(useLocalSearchParams())
  if (selection.warehouseId) return <WarehouseCount {...selection} />
  return (
    <StatusScreen title={t('count.title')}>
      <EmptyState
        icon="cube-outline"
        title={t('count.noWarehouseTitle')}
        message={t('count.noWarehouseMessage')}
      />
    </StatusScreen>
  )
}

function WarehouseCount({ warehouses, warehouseId, selectWarehouse }) {
  const { t } = useTranslation('stock')
  const { requestConfirmation } = useFeedback()
  const catalog = useCatalog()
  const count = useStockCount(warehouseId)
  const filters = useCountFilters(count)
  const quantities = useStockQuantities(warehouseId).data
  // The products that the open sheet steps through, fixed so that counting doesn't reorder them.
  const [queue, setQueue] = useState(null)
  const scanner = useDisclosure()
  const { matches } = filters

  async function discardCount() {
    const isConfirmed = await requestConfirmation({
      title: t('count.discardTitle'),
      message: t('count.discardMessage', { count: count.entries.length }),
      confirmLabel: t('count.discard'),
      isDestructive: true,
    })
    if (isConfirmed) count.clearEntries()
  }

  const discardAction = <HeaderAction label={t('count.discard')} onPress={discardCount} />
  const header = (
    <Header title={t('count.title')} actions={count.entries.length > 0 && discardAction}>
      <Row>
        <WarehousePill warehouses={warehouses} value={warehouseId} onSelect={selectWarehouse} />
      </Row>
      <SearchField
        value={filters.search}
        onChange={filters.setSearch}
        placeholder={t('common:productPicker.search')}
      />
    </Header>
  )
  const footer = <CountFooter count={count} warehouseId={warehouseId} onScan={scanner.open} />
  const hasProducts = count.products.length > 0
  return (
    <Screen header={header} footer={hasProducts && footer}>
      {hasProducts && <ChipBar {...filters.chips} />}
      <PagedList
        scrollResetKey={`${filters.chips.value}:${filters.search}`}
        query={catalog}
        items={matches}
        renderRow={(product) => (
          <CountRow
            product={product}
            count={count}
            quantities={quantities}
            onPress={() => setQueue(matches.slice(matches.indexOf(product)))}
          />
        )}
        emptyState={
          hasProducts ? <NoMatchesState onClear={filters.clearAll} /> : <NoProductsState />
        }
      />
      {queue && (
        <CountSheet
          queue={queue}
          count={count}
          quantities={quantities}
          onClose={() => setQueue(null)}
        />
      )}
      {scanner.isOpen && (
        <CountScanner count={count} quantities={quantities} onClose={scanner.close} />
      )}
    </Screen>
  )
}

function CountFooter({ count: { entries, products }, warehouseId, onScan }) {
  const { t } = useTranslation('stock')
  const progress = t('count.progress', { counted: entries.length, total: products.length })
  return (
    <>
      <ProgressBar fraction={entries.length / products.length} />
      <Row gap="sm" align="stretch">
        <Button
          icon="barcode-outline"
          label={t('count.scan')}
          variant="secondary"
          onPress={onScan}
        />
        <Button
          label={t('count.review')}
          detail={progress}
          isDisabled={entries.length === 0}
          isFlexible
          onPress={() => router.push({ pathname: '/stock/count-review', params: { warehouseId } })}
        />
      </Row>
    </>
  )
}
