/** Lower case without accents, so that "cafe" finds "Café". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

export function compareSearchText(left, right) {
  return Number(left.searchText > right.searchText) - Number(left.searchText < right.searchText)
}

/** Keeps the records whose normalized `searchText` contains every word of `search`. */
export function filterBySearch(records, search) {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean)
  if (words.length === 0) return records
  return records.filter((record) => words.every((word) => record.searchText.includes(word)))
}

// iOS reports a UPC-A code as EAN-13, with a leading zero.
const normalizeBarcode = (code) => (/^\d{12}$/.test(code) ? `0${code}` : code)

/** Finds the active product with this barcode or, failing that, this SKU. */
export function findProductByCode(products, code) {
  const barcode = normalizeBarcode(code.trim())
  const sku = code.trim().toLowerCase()
  const activeProducts = products.filter((product) => product.active)
  return (
    activeProducts.find((product) => normalizeBarcode(product.barcode) === barcode) ??
    activeProducts.find((product) => product.sku?.toLowerCase() === sku)
  )
}
