/** Assigns errors, each `{ code, details }`, to the cart's lines and fields. */
import { Big } from 'big.js'
import { sumProductQuantity } from './cart'

const FIELD_ALIASES = { posId: 'location', warehouseId: 'location', tenders: 'total' }

function findShortage({ product }, lines, stockQuantities) {
  if (!stockQuantities || product.kind === 'service') return undefined
  const availableQuantity = Big(stockQuantities[product.id] ?? 0)
  const missingQuantity = sumProductQuantity(lines, product.id).minus(availableQuantity)
  if (missingQuantity.lte(0)) return undefined
  return { code: 'insufficient_stock', details: { availableQuantity, missingQuantity } }
}

/** Maps line keys to errors. Stock is checked only when `stockQuantities` is given. */
export function findLineErrors(lines, { refusal, stockQuantities }) {
  function findLineError(line, index) {
    if (!line.product.active) return { code: 'product_unavailable' }
    if (refusal?.details.field?.startsWith(`lines.${index}.`)) return refusal
    return findShortage(line, lines, stockQuantities)
  }
  const entries = lines.map((line, index) => [line.key, findLineError(line, index)])
  return Object.fromEntries(entries.filter(([, error]) => error))
}

/** The name under which `findFieldErrors` lists `refusal`. */
export function getRefusedField({ code, details: { field } }) {
  return code === 'total_changed' ? 'total' : (FIELD_ALIASES[field] ?? field)
}

function isDiscountTooLarge({ cart, maxFixedDiscount }) {
  return Big(cart.fixedDiscount ?? 0).gt(maxFixedDiscount)
}

/** Maps the cart's field names, `location` and `total` to errors. */
export function findFieldErrors(sale) {
  const { refusal } = sale.cart
  return {
    ...(isDiscountTooLarge(sale) && { fixedDiscount: { code: 'discount_exceeds_amount' } }),
    ...(refusal && { [getRefusedField(refusal)]: refusal }),
  }
}

/** False when the total is meaningless. Stock is left to the server: the phone's may be stale. */
export function isChargeable(sale) {
  const { lines } = sale
  return lines.length > 0 && lines.every((line) => line.product.active) && !isDiscountTooLarge(sale)
}
