import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'

const t = i18n.getFixedT(null, 'documents', 'balance')

export function getPosBalance(contact, posId) {
  return Big(contact?.posBalances.find((entry) => entry.posId === posId)?.balance ?? 0)
}

/** Returns `preferredPosId`, unless it has no debt and another of `posUnits` does: the largest. */
export function findDebtPosId(contact, posUnits, preferredPosId) {
  const getBalance = (posId) => getPosBalance(contact, posId)
  const debtPosIds = posUnits
    .map((pos) => pos.id)
    .filter((posId) => getBalance(posId).gt(0))
    .sort((left, right) => getBalance(right).cmp(getBalance(left)))
  return debtPosIds.includes(preferredPosId) ? preferredPosId : (debtPosIds[0] ?? preferredPosId)
}

export function describeBalance({ type, balance }, { formatMoney }) {
  if (Big(balance).eq(0)) return t('settled')
  const amount = formatMoney(Big(balance).abs())
  return t(Big(balance).gt(0) ? 'debt' : 'credit', { context: type, amount })
}
