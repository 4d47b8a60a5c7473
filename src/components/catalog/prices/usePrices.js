import { useMemo } from 'react'
import { useCatalog } from '@/src/api/catalog'
import { useFormat } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'
import { compareSearchText } from '@/src/utils/search'
import { addPriceStatuses } from './priceLists'

const STATUS_ORDER = ['scheduled', 'current', 'replaced']

function comparePrices(left, right) {
  return (
    STATUS_ORDER.indexOf(left.status) - STATUS_ORDER.indexOf(right.status) ||
    compareSearchText(left, right) ||
    right.validFrom.localeCompare(left.validFrom)
  )
}

/** The stored overrides whose `field` equals `id`, each with its `status` and `product`. */
export function usePrices(field, id) {
  const { priceOverrides, products } = useCatalog().data ?? EMPTY_CATALOG
  const today = useFormat().getToday()
  return useMemo(() => {
    const overrides = priceOverrides.filter((override) => override[field] === id)
    return addPriceStatuses(overrides, today)
      .map((price) => {
        const product = findById(products, price.productId)
        return { ...price, product, searchText: product.searchText }
      })
      .sort(comparePrices)
  }, [field, id, priceOverrides, products, today])
}
