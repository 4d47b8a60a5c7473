import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { i18n } from '@/src/locales/i18n'

/** The `ListRow` icon and tone of each source, in the order of the journal's filter. */
export const APPEARANCE_BY_SOURCE = {
  manual: { icon: 'create-outline', tone: 'accent' },
  sale: APPEARANCE_BY_TYPE.sale,
  purchase: APPEARANCE_BY_TYPE.purchase,
  customer_payment: APPEARANCE_BY_TYPE.payment,
  supplier_payment: { ...APPEARANCE_BY_TYPE.payment, tone: 'info' },
  cash_adjustment: APPEARANCE_BY_TYPE.cash_adjustment,
  compensation: { icon: 'people-outline', tone: 'accent' },
  sale_return: APPEARANCE_BY_TYPE.sale_return,
  purchase_return: APPEARANCE_BY_TYPE.purchase_return,
  transfer: APPEARANCE_BY_TYPE.transfer,
  adjustment: APPEARANCE_BY_TYPE.adjustment,
  balance_adjustment: APPEARANCE_BY_TYPE.balance_adjustment,
  revaluation: { icon: 'calculator-outline', tone: 'warning' },
  opening: { icon: 'flag-outline', tone: 'neutral' },
  opening_cash: { icon: 'flag-outline', tone: 'success' },
}

/** An entry without a memo, such as an opening entry, is named by its source. */
export function getEntryTitle({ memo, source }) {
  if (memo) return memo
  return i18n.t(source === 'opening' ? 'finance:entry.openingTitle' : `codes:${source}`)
}

/** Such as "Sale entry" or "Reversal". */
export function getEntryKind({ source, reversedEntryId }) {
  if (reversedEntryId) return i18n.t('finance:entry.reversal')
  return i18n.t('finance:entry.kind', { source: i18n.t(`codes:${source}`) })
}
