import { Big } from 'big.js'
import { sumDecimals } from '@/src/utils/money'

/**
 * Returns the payments, each `{ posId, amount }`, that bring a member's total balance to zero.
 * `posBalances` are highest first. An advance at one POS reduces what the last of the others pay.
 */
export function allocateSettlement(posBalances) {
  const payments = []
  let remainingAmount = sumDecimals(posBalances.map(({ balance }) => balance))
  for (const { posId, balance } of posBalances) {
    if (remainingAmount.lte(0)) break
    const amount = remainingAmount.lt(balance) ? remainingAmount : Big(balance)
    payments.push({ posId, amount: amount.toFixed(2) })
    remainingAmount = remainingAmount.minus(amount)
  }
  return payments
}
