import { compareSearchText, normalizeSearchText } from '@/src/utils/search'

/** Products and contacts are sorted by `searchText`, which starts with the name. */
export const EMPTY_CATALOG = {
  revision: 0,
  products: [],
  contacts: [],
  taxRates: [],
  priceOverrides: [],
}

export function addSearchText(record) {
  const values = [record.name, record.sku, record.barcode, record.phone]
  return { ...record, searchText: normalizeSearchText(values.filter(Boolean).join('\n')) }
}

function mergeRecords(records, changedRecords, removedIds) {
  const replacedIds = new Set([...removedIds, ...changedRecords.map((record) => record.id)])
  if (replacedIds.size === 0) return records
  const keptRecords = records.filter((record) => !replacedIds.has(record.id))
  return [...keptRecords, ...changedRecords].sort(compareSearchText)
}

/** @param {import('@/src/api/types').Schemas['CatalogChanges']} changes */
function applyCatalogChanges(catalog, changes) {
  if (changes.revision === catalog.revision) return catalog
  const { removedIds } = changes
  return {
    revision: changes.revision,
    products: mergeRecords(catalog.products, changes.products.map(addSearchText), removedIds),
    contacts: mergeRecords(catalog.contacts, changes.contacts.map(addSearchText), removedIds),
    taxRates: mergeRecords(catalog.taxRates, changes.taxRates, removedIds),
    priceOverrides: mergeRecords(catalog.priceOverrides, changes.priceOverrides, removedIds),
  }
}

/** Returns `catalog` itself when nothing has changed. */
export async function fetchCurrentCatalog(api, catalog) {
  const changes = await api.get('/catalog/changes', { query: { since: catalog.revision } })
  const changedCatalog = applyCatalogChanges(catalog, changes)
  return changes.hasMore ? fetchCurrentCatalog(api, changedCatalog) : changedCatalog
}
