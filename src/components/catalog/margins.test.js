import { calculateMargin, calculatePriceChangePercent } from './margins'

test('the margin is the profit as a percent of the price', () => {
  const margin = calculateMargin({ price: '24.00', cost: '14.20', taxPercent: '10' })

  expect(margin).toEqual({ profit: '9.80', percent: '40.8', isLoss: false })
})

test('the margin excludes the tax that a price includes', () => {
  const sale = { price: '12.00', cost: '11.00', taxPercent: '20', pricesIncludeTax: true }

  expect(calculateMargin(sale)).toEqual({ profit: '-1.00', percent: '-10.0', isLoss: true })
})

test('a price of 0 has no margin percent', () => {
  expect(calculateMargin({ price: '0.00', cost: '1.00' }).percent).toBeNull()
})

test.each([
  ['22.00', '24.00', -8.3],
  ['2.00', '1.60', 25],
  ['2.00', '0.00', null],
])('a price of %s differs from a base price of %s by %s percent', (price, basePrice, expected) => {
  expect(calculatePriceChangePercent(price, basePrice)).toBe(expected)
})
