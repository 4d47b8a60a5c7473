/** The `icon` and `tone` of each document type, in the order of the type filter. */
export const APPEARANCE_BY_TYPE = {
  sale: { icon: 'cart-outline', tone: 'primary' },
  purchase: { icon: 'bag-handle-outline', tone: 'info' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'accent' },
  adjustment: { icon: 'clipboard-outline', tone: 'neutral' },
  manufacturing: { icon: 'construct-outline', tone: 'warning' },
  payment: { icon: 'cash-outline', tone: 'success' },
  sale_return: { icon: 'arrow-undo-outline', tone: 'danger' },
  purchase_return: { icon: 'arrow-redo-outline', tone: 'danger' },
  cash_adjustment: { icon: 'wallet-outline', tone: 'success' },
  balance_adjustment: { icon: 'calculator-outline', tone: 'neutral' },
}

export const DOCUMENT_TYPES = Object.keys(APPEARANCE_BY_TYPE)
export const RETURN_TYPES_BY_ORIGINAL = { sale: 'sale_return', purchase: 'purchase_return' }
export const TONES_BY_STATUS = { draft: 'warning', posted: 'success', cancelled: 'danger' }

export function isReturnType(type) {
  return Object.values(RETURN_TYPES_BY_ORIGINAL).includes(type)
}

/** A sale, a purchase or a return of either: it has priced lines and tenders. */
export function isTradeType(type) {
  return type in RETURN_TYPES_BY_ORIGINAL || isReturnType(type)
}

/** A type that only moves stock. Its amounts are zero until it is posted. */
export function isStockType(type) {
  return ['transfer', 'adjustment', 'manufacturing'].includes(type)
}
