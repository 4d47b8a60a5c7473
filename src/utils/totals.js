// Repeats server/tillstead/documents/totals.py, so that the cart works offline.
import { Big } from 'big.js'
import { roundMoney, sumDecimals } from './money'

const AMOUNT_NAMES = ['subtotal', 'discount', 'tax', 'total']

function prorateAmount(amount, numerator, denominator) {
  return roundMoney(amount.times(numerator).div(denominator))
}

/** Splits `amount` by `weights`: largest remainder, ties to the lower index. */
function allocateAmount(amount, weights) {
  if (amount.eq(0)) return weights.map(() => Big(0))
  const totalWeight = sumDecimals(weights)
  const shares = weights.map((weight, index) => {
    const scaledCents = amount.times(100).times(weight)
    const remainder = scaledCents.mod(totalWeight)
    return { index, remainder, cents: scaledCents.minus(remainder).div(totalWeight) }
  })
  const missingCentCount = amount.times(100).minus(sumDecimals(shares.map(({ cents }) => cents)))
  const roundedUpShares = [...shares]
    .sort((left, right) => right.remainder.cmp(left.remainder) || left.index - right.index)
    .slice(0, missingCentCount.toNumber())
  return shares.map((share) => share.cents.plus(roundedUpShares.includes(share) ? 1 : 0).div(100))
}

function addTax(grossAmount, netAmount, taxPercent) {
  const tax = prorateAmount(netAmount, taxPercent, 100)
  return {
    subtotal: grossAmount,
    discount: grossAmount.minus(netAmount),
    tax,
    total: netAmount.plus(tax),
  }
}

function extractTax(grossAmount, total, taxPercent) {
  const denominator = Big(taxPercent).plus(100)
  const tax = prorateAmount(total, taxPercent, denominator)
  const subtotal = grossAmount.minus(prorateAmount(grossAmount, taxPercent, denominator))
  return { subtotal, discount: subtotal.plus(tax).minus(total), tax, total }
}

export function calculateGrossAmount({ quantity, unitPrice }) {
  return roundMoney(Big(quantity).times(unitPrice))
}

/** The line's amount after its own percent discount. */
export function calculateDiscountedAmount(line) {
  const grossAmount = calculateGrossAmount(line)
  return grossAmount.minus(prorateAmount(grossAmount, line.discountPercent ?? 0, 100))
}

const formatAmounts = (getAmount) =>
  Object.fromEntries(AMOUNT_NAMES.map((name) => [name, getAmount(name).toFixed(2)]))

/**
 * Returns `{ subtotal, discount, tax, total }` as strings, the same for each of `lines`, and
 * `maxFixedDiscount`. A larger `fixedDiscount` counts as that maximum; the server refuses it.
 *
 * @param {{ quantity: string, unitPrice: string, discountPercent?: string, taxPercent?: string }[]} lines
 */
export function calculateTotals(lines, { fixedDiscount, pricesIncludeTax } = {}) {
  const grossAmounts = lines.map(calculateGrossAmount)
  const discountedAmounts = lines.map(calculateDiscountedAmount)
  const maxFixedDiscount = sumDecimals(discountedAmounts)
  const appliedDiscount = maxFixedDiscount.lt(fixedDiscount ?? 0)
    ? maxFixedDiscount
    : Big(fixedDiscount ?? 0)
  const applyTax = pricesIncludeTax ? extractTax : addTax
  const lineTotals = allocateAmount(appliedDiscount, discountedAmounts).map((share, index) =>
    applyTax(
      grossAmounts[index],
      discountedAmounts[index].minus(share),
      lines[index].taxPercent ?? 0,
    ),
  )
  return {
    ...formatAmounts((name) => sumDecimals(lineTotals.map((totals) => totals[name]))),
    lines: lineTotals.map((totals) => formatAmounts((name) => totals[name])),
    maxFixedDiscount: maxFixedDiscount.toFixed(2),
  }
}
