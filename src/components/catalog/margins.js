import { Big } from 'big.js'
import { calculateTotals } from '@/src/utils/totals'

/** The profit on one unit before tax, and its percent of that price: null for a price of 0. */
export function calculateMargin({ price, cost, taxPercent, pricesIncludeTax }) {
  const line = { quantity: 1, unitPrice: price, taxPercent }
  const netPrice = Big(calculateTotals([line], { pricesIncludeTax }).subtotal)
  const profit = netPrice.minus(cost)
  return {
    profit: profit.toFixed(2),
    percent: netPrice.eq(0) ? null : profit.times(100).div(netPrice).toFixed(1),
    isLoss: profit.lt(0),
  }
}

/** How far `price` is above (positive) or below `basePrice`. Null for a `basePrice` of 0. */
export function calculatePriceChangePercent(price, basePrice) {
  if (Big(basePrice).eq(0)) return null
  return Big(price).minus(basePrice).times(100).div(basePrice).round(1).toNumber()
}
