import { filterBySearch, findProductByCode, normalizeSearchText } from './search'

describe('filterBySearch', () => {
  const records = ['Café Lumen', 'Cafe Nero', 'Cocoa 70%'].map((name) => ({
    name,
    searchText: normalizeSearchText(name),
  }))

  test.each([
    ['CAFÉ', ['Café Lumen', 'Cafe Nero']],
    [' lum  cafe ', ['Café Lumen']],
    ['%', ['Cocoa 70%']],
    ['.*', []],
    [' ', ['Café Lumen', 'Cafe Nero', 'Cocoa 70%']],
  ])('matches %j with %j', (search, expectedNames) => {
    expect(filterBySearch(records, search).map(({ name }) => name)).toEqual(expectedNames)
  })
})

describe('findProductByCode', () => {
  const products = [
    { name: 'Tea', sku: '4006381333931', barcode: null, active: true },
    { name: 'Coffee', sku: 'COF-1', barcode: '4006381333931', active: true },
    { name: 'Soda', sku: null, barcode: '036000291452', active: true },
    { name: 'Jam', sku: null, barcode: '96385074', active: false },
  ]

  test.each([
    ['prefers a barcode to an equal SKU', '4006381333931', 'Coffee'],
    ['matches a SKU in any case', ' cof-1 ', 'Coffee'],
    ['matches a UPC-A code that is scanned as EAN-13', '0036000291452', 'Soda'],
    ['ignores an inactive product', '96385074', undefined],
    ['matches nothing for an empty code', '', undefined],
  ])('%s', (_, code, expectedName) => {
    expect(findProductByCode(products, code)?.name).toBe(expectedName)
  })
})
