import { Big } from 'big.js'
import { sumDecimals } from '@/src/utils/money'

export const MAX_LINE_COUNT = 500

/**
 * The sale in progress. A line is `{ key, productId, quantity }`, and has `unitPrice`,
 * `discountPercent` or `taxRateId` (null for no tax) only when the user changed them.
 */
export const EMPTY_CART = {
  id: null,
  posId: null,
  warehouseId: null,
  contactId: null,
  agentId: null,
  /** Null means the day of posting. */
  date: null,
  note: null,
  fixedDiscount: null,
  lines: [],
  /** The payment of the last attempt to post. */
  tenders: [],
  paymentMethod: 'cash',
  /** True when a draft with this id may exist in the outbox or on the server. */
  isSaved: false,
  /** True from the start of a post until its outcome is known. */
  isPostUnconfirmed: false,
  /** The server's last refusal, `{ code, details }`, until the next change. */
  refusal: null,
  /** The id of the sale that was just posted or saved. */
  previousId: null,
}

const OPTIONAL_FIELDS = ['contactId', 'agentId', 'date', 'note', 'fixedDiscount']

export function isCartBlank(cart) {
  return cart.lines.length === 0 && !cart.isSaved && OPTIONAL_FIELDS.every((name) => !cart[name])
}

export function sumProductQuantity(lines, productId) {
  return sumDecimals(
    lines.filter((line) => line.productId === productId).map((line) => line.quantity),
  )
}

/** Counts whole units. A fractional quantity, such as 0.35 kg, is one item. */
export function countItems(lines) {
  return sumDecimals(lines.map(({ quantity }) => (Big(quantity).mod(1).eq(0) ? quantity : 1)))
}

/** Returns the product's first line, or a new one with quantity 0. */
export function findOrCreateLine(lines, productId) {
  const existingLine = lines.find((line) => line.productId === productId)
  return existingLine ?? { key: productId, productId, quantity: '0' }
}

export function addQuantity(line, difference) {
  return { ...line, quantity: Big(line.quantity).plus(difference).toFixed() }
}

/** Replaces the line with the same `key`, or appends it. A quantity of 0 or less removes it. */
export function upsertLine(lines, changedLine) {
  const hasSameKey = (line) => line.key === changedLine.key
  if (Big(changedLine.quantity).lte(0)) return lines.filter((line) => !hasSameKey(line))
  if (!lines.some(hasSameKey)) return [...lines, changedLine]
  return lines.map((line) => (hasSameKey(line) ? changedLine : line))
}
