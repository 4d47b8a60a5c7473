import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'

export const PAYOUT_TYPES = ['paid', 'advance']

const BALANCE_STATES_BY_SIGN = { 1: 'owed', 0: 'settled', '-1': 'advanced' }

export function describePayBalance(balance, { isOwn }) {
  const state = BALANCE_STATES_BY_SIGN[Big(balance).cmp(0)]
  return i18n.t(`people:balance.${state}`, { context: isOwn ? 'own' : undefined })
}

/** $14.50 an hour + 5% commission */
export function describePayTerms(member, { formatMoney, formatPercent }) {
  const { payType, payRate, commissionPercent } = member
  const terms = [
    payType !== 'none' && i18n.t(`people:terms.${payType}`, { rate: formatMoney(payRate) }),
    Big(commissionPercent).gt(0) &&
      i18n.t('people:terms.commission', { percent: formatPercent(commissionPercent) }),
  ]
  return terms.filter(Boolean).join(' + ') || i18n.t('people:terms.none')
}

/** Tells the three sources of an `earned` entry apart. Any other entry's kind is its type. */
export function getCompensationKind({ type, attendanceRecordId, salaryEndDate }) {
  if (type !== 'earned') return type
  if (attendanceRecordId) return 'wages'
  return salaryEndDate ? 'salary' : 'bonus'
}

export function getBalanceChange({ type, amount }) {
  return PAYOUT_TYPES.includes(type) ? Big(amount).neg() : Big(amount)
}

/** The note of a document's commission is that document's number. */
export function getDocumentNumber({ sourceDocumentId, note }) {
  return sourceDocumentId && note
}

export function getCompensationTitle(entry) {
  const context = Big(entry.amount).lt(0) ? 'negative' : undefined
  return i18n.t(`people:entryKinds.${getCompensationKind(entry)}`, { context })
}
