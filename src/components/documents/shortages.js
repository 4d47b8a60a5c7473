import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'

const t = i18n.getFixedT(null, 'documents', 'shortage')

/** The shortages of an `insufficient_stock` error. Any other error, or null, has none. */
export function listShortages(error) {
  return error?.details?.shortages ?? []
}

export function findShortage(shortages, { productId, direction }) {
  if (direction === 'in') return undefined
  return shortages.find((shortage) => shortage.productId === productId)
}

/** `availableQuantity` is null for a warehouse outside the member's scope. */
export function describeShortage({ availableQuantity, warehouseName }, { formatQuantity }) {
  if (availableQuantity === null) return t('unknown', { warehouse: warehouseName })
  const quantity = formatQuantity(availableQuantity)
  return t(Big(availableQuantity).gt(0) ? 'some' : 'none', { quantity, warehouse: warehouseName })
}
