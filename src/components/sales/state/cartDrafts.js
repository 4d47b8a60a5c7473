/** Conversions between the cart and a draft, `{ id, version, content }`. */
import { Big } from 'big.js'
import { EMPTY_CART } from './cart'

const omitZero = (amount) => (Big(amount ?? 0).gt(0) ? amount : undefined)

/** `total` is not sent. Lists show it while the draft is in the outbox. */
export function convertSaleToDraft({ cart, total }) {
  const { id, version, posId, warehouseId, contactId, agentId, date, note, tenders } = cart
  const header = { type: 'sale', posId, warehouseId, contactId, agentId, date, note }
  const lines = cart.lines.map(({ key, ...line }) => line)
  const fixedDiscount = omitZero(cart.fixedDiscount)
  return { id, version, total, content: { ...header, fixedDiscount, lines, tenders } }
}

export function convertDraftToCart({ id, version, content: { type, ...content } }) {
  const lines = content.lines.map((line, index) => ({ ...line, key: String(index) }))
  const paymentMethod = content.tenders[0]?.method
  return { ...EMPTY_CART, ...content, id, version, lines, paymentMethod, isSaved: true }
}

/** Keeps only what the user entered, so that the rest is resolved again. */
export function convertDocumentToCart(document) {
  const { id, version, posId, warehouseId, contactId, agentId, note, tenders } = document
  const lines = document.lines.map((line) => ({
    productId: line.productId,
    quantity: Big(line.quantity).toFixed(),
    unitPrice: line.priceSource === 'manual' ? line.unitPrice : undefined,
    discountPercent: omitZero(Big(line.discountPercent).toFixed()),
    taxRateId: line.isTaxManual ? line.taxRateId : undefined,
  }))
  const date = document.isDateManual ? document.date : null
  const header = { posId, warehouseId, contactId, agentId, date, note }
  const fixedDiscount = omitZero(document.fixedDiscount)
  return convertDraftToCart({ id, version, content: { ...header, fixedDiscount, lines, tenders } })
}

/** The same content as a sale of its own, which leaves the original document alone. */
export function copyCart(cart, id) {
  return { ...cart, id, version: undefined, isSaved: false, refusal: null }
}

/** A repeat of an earlier sale, dated today and not yet paid. */
export function duplicateCart(cart, id) {
  const { date, tenders, paymentMethod } = EMPTY_CART
  return { ...copyCart(cart, id), date, tenders, paymentMethod }
}
