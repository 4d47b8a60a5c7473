/** A price list is the overrides of one owner: an agent, a customer or a POS. */

export function buildPriceListRoute({ scope, scopeId }) {
  return { pathname: '/catalog/price-list', params: { scope, scopeId } }
}

/** Returns `{ scope, scopeId, productCount }` for each owner that has an override. */
export function summarizePriceLists(overrides) {
  const lists = new Map()
  for (const { scope, scopeId, productId } of overrides) {
    if (!lists.has(scopeId)) lists.set(scopeId, { scope, scopeId, productIds: new Set() })
    lists.get(scopeId).productIds.add(productId)
  }
  return [...lists.values()].map(({ productIds, ...owner }) => ({
    ...owner,
    productCount: productIds.size,
  }))
}

/** Adds each override's `status` on `today`: 'current', 'scheduled' or 'replaced'. */
export function addPriceStatuses(overrides, today) {
  const getKey = ({ scopeId, productId }) => `${scopeId}:${productId}`
  const currentStarts = new Map()
  for (const override of overrides) {
    const latestStart = currentStarts.get(getKey(override)) ?? ''
    if (override.validFrom > latestStart && override.validFrom <= today)
      currentStarts.set(getKey(override), override.validFrom)
  }

  function getStatus(override) {
    if (override.validFrom > today) return 'scheduled'
    return override.validFrom === currentStarts.get(getKey(override)) ? 'current' : 'replaced'
  }
  return overrides.map((override) => ({ ...override, status: getStatus(override) }))
}
