/**
 * A payment is `{ isSplit, method, amounts, isPrefilled }`. `amounts` maps tender methods to the
 * text that was typed. The keypad edits the amount of `method`, and replaces one that `isPrefilled`.
 */
import { Big } from 'big.js'
import { parseDecimal, sumDecimals } from '@/src/utils/money'
import { TENDER_METHODS } from '@/src/utils/tenderMethods'

export const PAY_LATER = 'later'
export const BACKSPACE_KEY = 'backspace'

const AMOUNT_PATTERN = /^\d{0,12}(\.\d{0,2})?$/
const BANKNOTE_VALUES = [5, 10, 20, 50, 100, 500, 1000, 5000, 10000, 50000, 100000]
const SUGGESTION_COUNT = 3

export function createPayment({ method = 'cash', isSplit = false, amounts = {} } = {}) {
  return { method, isSplit, amounts, isPrefilled: true }
}

/** Restores the payment of an earlier attempt to post. Without tenders it is the exact amount. */
export function restorePayment({ tenders, paymentMethod }, total) {
  if (tenders.length === 0) return createPayment({ method: paymentMethod })
  const [{ method, amount, receivedAmount }] = tenders
  if (tenders.length === 1 && Big(amount).gte(total)) {
    return createPayment({ method, amounts: { cash: receivedAmount ?? '' } })
  }
  const entries = tenders.map((tender) => [tender.method, tender.receivedAmount ?? tender.amount])
  return createPayment({ method, isSplit: true, amounts: Object.fromEntries(entries) })
}

export function applyKey(payment, key) {
  const { amounts, method, isPrefilled } = payment
  const text = isPrefilled ? '' : (amounts[method] ?? '')
  const typedText = key === BACKSPACE_KEY ? text.slice(0, -1) : (text + key).replace(/^0(?=\d)/, '')
  if (!AMOUNT_PATTERN.test(typedText)) return payment
  return { ...payment, amounts: { ...amounts, [method]: typedText }, isPrefilled: false }
}

function getOfferedAmounts({ isSplit, method, amounts }, total) {
  if (isSplit) return amounts
  return { [method]: amounts[method] || total }
}

/**
 * Returns the `tenders` to post, the cash `received`, the `change` and the `unpaid` amount. Only
 * cash gives change, so `unpaid` is negative when the other methods exceed `total`.
 */
export function settlePayment(payment, total) {
  const offeredAmounts = getOfferedAmounts(payment, total)
  const [received, ...otherAmounts] = TENDER_METHODS.map((method) =>
    parseDecimal(offeredAmounts[method]),
  )
  const remainder = Big(total).minus(sumDecimals(otherAmounts))
  const cashDue = remainder.lt(0) ? Big(0) : remainder
  const keptCash = received.lt(cashDue) ? received : cashDue
  const change = received.minus(keptCash)
  const tenders = [keptCash, ...otherAmounts]
    .map((amount, index) => ({
      method: TENDER_METHODS[index],
      amount: amount.toFixed(2),
      receivedAmount: index === 0 && change.gt(0) ? received.toFixed(2) : undefined,
    }))
    .filter((tender) => Big(tender.amount).gt(0))
  return { tenders, received, change, unpaid: remainder.minus(keptCash) }
}

/** Moves the keypad to `method`. If that has no amount yet, it takes what is unpaid. */
export function selectSplitMethod(payment, method, total) {
  const { unpaid } = settlePayment(payment, total)
  const takesRemainder = !payment.amounts[method] && unpaid.gt(0) && unpaid.lt(total)
  const amounts = { ...payment.amounts, ...(takesRemainder && { [method]: unpaid.toFixed(2) }) }
  return createPayment({ method, isSplit: true, amounts })
}

/** The lowest round amounts above `total` that a customer is likely to hand over. */
export function suggestCashAmounts(total) {
  const amounts = BANKNOTE_VALUES.map((value) =>
    Big(total).div(value).round(0, Big.roundUp).times(value),
  )
  const largerAmounts = amounts.filter((amount) => amount.gt(total)).map(String)
  return [...new Set(largerAmounts)].sort((left, right) => left - right).slice(0, SUGGESTION_COUNT)
}
