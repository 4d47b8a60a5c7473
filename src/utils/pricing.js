// Repeats server/tillstead/catalog/pricing.py, so that the cart works offline.

/** In order of precedence. */
export const PRICE_SCOPES = ['agent', 'customer', 'pos']
const indexesByOverrides = new WeakMap()

function indexByProductId(priceOverrides) {
  const index = new Map()
  for (const override of priceOverrides) {
    if (!index.has(override.productId)) index.set(override.productId, [])
    index.get(override.productId).push(override)
  }
  return index
}

function listProductOverrides(priceOverrides, productId) {
  if (!indexesByOverrides.has(priceOverrides)) {
    indexesByOverrides.set(priceOverrides, indexByProductId(priceOverrides))
  }
  return indexesByOverrides.get(priceOverrides).get(productId) ?? []
}

/**
 * Returns `{ unitPrice, priceSource }`: the latest override that has started by `date` in the first
 * scope that has one, or else the base price. `scopeIds` is `{ agent, customer, pos }`.
 */
export function resolvePrice(product, { priceOverrides, scopeIds, date }) {
  const startedOverrides = listProductOverrides(priceOverrides, product.id)
    .filter(({ scope, scopeId, validFrom }) => scopeId === scopeIds[scope] && validFrom <= date)
    .sort((left, right) => right.validFrom.localeCompare(left.validFrom))
  for (const scope of PRICE_SCOPES) {
    const override = startedOverrides.find((candidate) => candidate.scope === scope)
    if (override) return { unitPrice: override.price, priceSource: scope }
  }
  return { unitPrice: product.basePrice, priceSource: 'base' }
}
