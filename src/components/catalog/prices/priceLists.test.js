import { addPriceStatuses, summarizePriceLists } from './priceLists'

const TODAY = '2027-03-15'

const buildOverride = (validFrom, fields) => ({
  scope: 'customer',
  scopeId: 'lumen',
  productId: 'tea',
  validFrom,
  ...fields,
})
const listStatuses = (overrides) => addPriceStatuses(overrides, TODAY).map(({ status }) => status)

test('the latest started override is current', () => {
  const overrides = [TODAY, '2027-03-16', '2027-01-01'].map((date) => buildOverride(date))

  expect(listStatuses(overrides)).toEqual(['current', 'scheduled', 'replaced'])
})

test('an override replaces none of another product or owner', () => {
  const overrides = [
    buildOverride('2027-01-01'),
    buildOverride('2027-02-01', { productId: 'cocoa' }),
    buildOverride('2027-02-01', { scopeId: 'meridian' }),
  ]

  expect(listStatuses(overrides)).toEqual(['current', 'current', 'current'])
})

test('a price list counts a product with several prices once', () => {
  const lists = summarizePriceLists([buildOverride('2027-01-01'), buildOverride('2027-02-01')])

  expect(lists).toEqual([{ scope: 'customer', scopeId: 'lumen', productCount: 1 }])
})
