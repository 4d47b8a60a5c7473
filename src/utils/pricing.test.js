// The server runs the same cases in tests/documents/test_pricing_cases.py.
import cases from '@/dev/testing/pricingCases.json'
import { resolvePrice } from './pricing'
import { calculateTotals } from './totals'

test.each(cases.prices)('resolvePrice: $name', (testCase) => {
  const { basePrice, overrides, scopeIds, date, expected } = testCase
  const product = { id: 'product-1', basePrice }
  const priceOverrides = overrides.map((override) => ({ ...override, productId: product.id }))

  expect(resolvePrice(product, { priceOverrides, scopeIds, date })).toEqual(expected)
})

test.each(cases.totals)('calculateTotals: $name', (testCase) => {
  const { lines, fixedDiscount, pricesIncludeTax, expectedLines, expectedTotal } = testCase

  const totals = calculateTotals(lines, { fixedDiscount, pricesIncludeTax })

  expect(totals).toMatchObject({ lines: expectedLines, total: expectedTotal })
})
