import { Big } from 'big.js'
import { roundMoney, sumDecimals } from '@/src/utils/money'
import { findById } from '@/src/utils/records'

export function getReturnableQuantity({ quantity, returnedQuantity }) {
  return Big(quantity).minus(returnedQuantity)
}

/** Prorates by the cumulative quantity as the server does, so partial refunds sum to the line. */
export function calculateLineRefund(originalLine, quantity) {
  const { total, returnedQuantity, returnedTotal } = originalLine
  const cumulativeQuantity = Big(returnedQuantity).plus(quantity)
  const cumulativeRefund = roundMoney(cumulativeQuantity.times(total).div(originalLine.quantity))
  return cumulativeRefund.gt(returnedTotal) ? cumulativeRefund.minus(returnedTotal) : Big(0)
}

export function calculateRefund(original, lines) {
  const refunds = lines.map(({ originalLineId, quantity }) =>
    calculateLineRefund(findById(original.lines, originalLineId), quantity),
  )
  return sumDecimals(refunds).toFixed(2)
}
