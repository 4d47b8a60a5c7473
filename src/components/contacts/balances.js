import { Big } from 'big.js'

/** Returns 'receivable' if the contact owes the business, 'payable' if it is owed, or 'settled'. */
export function getBalanceStatus({ type, balance }) {
  if (Big(balance).eq(0)) return 'settled'
  return Big(balance).gt(0) === (type === 'customer') ? 'receivable' : 'payable'
}
