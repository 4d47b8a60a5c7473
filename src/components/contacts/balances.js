import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'

/** Returns 'receivable' if the contact owes the business, 'payable' if it is owed, or 'settled'. */
export function getBalanceStatus({ type, balance }) {
  if (Big(balance).eq(0)) return 'settled'
  return Big(balance).gt(0) === (type === 'customer') ? 'receivable' : 'payable'
}

export function getStatementLineTitle({ documentType, reason, direction }) {
  const specificKey = `contacts:statement.titles.${documentType}_${reason ?? direction}`
  return i18n.t([specificKey, `codes:${documentType}`])
}
