import { Big } from 'big.js'
import { useMemo } from 'react'
import { useCatalog } from '@/src/api/catalog'
import { useStoredState } from '@/src/hooks/useStoredState'
import { EMPTY_CATALOG } from '@/src/offline/catalog'

const NO_ENTRIES = {}

const getStorageKey = (warehouseId) => `stockCount:${warehouseId}`

export function hasUnfinishedCount(storage, warehouseId) {
  return Object.keys(storage.read(getStorageKey(warehouseId)) ?? NO_ENTRIES).length > 0
}

/**
 * The unfinished count of one warehouse, stored on the phone. `products` are those that can be
 * counted, and `entries` holds `{ productId, quantity, countedAt, unitCost? }` for the counted ones.
 */
export function useStockCount(warehouseId) {
  const { products: allProducts } = useCatalog().data ?? EMPTY_CATALOG
  const [entriesByProductId, setEntries] = useStoredState(getStorageKey(warehouseId), NO_ENTRIES)
  const products = useMemo(
    () => allProducts.filter(({ active, kind }) => active && kind !== 'service'),
    [allProducts],
  )
  const entries = useMemo(
    () => products.map(({ id }) => entriesByProductId[id]).filter(Boolean),
    [entriesByProductId, products],
  )

  function updateEntry(productId, getFields) {
    setEntries((current) => ({
      ...current,
      [productId]: { ...current[productId], productId, ...getFields(current[productId]) },
    }))
  }

  return {
    products,
    entries,
    entriesByProductId,
    setQuantity: (productId, quantity) =>
      updateEntry(productId, () => ({ quantity, countedAt: Date.now() })),
    incrementQuantity: (productId) =>
      updateEntry(productId, (entry) => ({
        quantity: Big(entry?.quantity ?? 0)
          .plus(1)
          .toFixed(),
        countedAt: Date.now(),
      })),
    setUnitCost: (productId, unitCost) => updateEntry(productId, () => ({ unitCost })),
    removeEntry: (productId) => setEntries(({ [productId]: removedEntry, ...rest }) => rest),
    clearEntries: () => setEntries(NO_ENTRIES),
  }
}
