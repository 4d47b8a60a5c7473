import { i18n } from '@/src/locales/i18n'

/** The `ListRow` icon and tone of each source, in the order of the journal's filter. */
export const ICONS_BY_SOURCE = {
  manual: { icon: 'create-outline', tone: 'accent' },
  sale: { icon: 'cart-outline', tone: 'primary' },
  purchase: { icon: 'bag-handle-outline', tone: 'info' },
  customer_payment: { icon: 'cash-outline', tone: 'success' },
  supplier_payment: { icon: 'cash-outline', tone: 'info' },
  cash_adjustment: { icon: 'wallet-outline', tone: 'warning' },
  compensation: { icon: 'people-outline', tone: 'accent' },
  sale_return: { icon: 'arrow-undo-outline', tone: 'danger' },
  purchase_return: { icon: 'arrow-redo-outline', tone: 'danger' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'accent' },
  adjustment: { icon: 'cube-outline', tone: 'warning' },
  balance_adjustment: { icon: 'person-outline', tone: 'warning' },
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
