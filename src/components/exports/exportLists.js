import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'

/**
 * The entities of the export route, by section. One with `isCurrent` has no date range, and one
 * with `isBusinessWide` no POS. `permission` is needed besides that of the Export screen.
 */
export const LISTS_BY_SECTION = {
  trade: {
    sales: APPEARANCE_BY_TYPE.sale,
    'sale-returns': APPEARANCE_BY_TYPE.sale_return,
    purchases: APPEARANCE_BY_TYPE.purchase,
    'purchase-returns': APPEARANCE_BY_TYPE.purchase_return,
    'document-lines': { icon: 'list-outline', tone: 'primary' },
    'cancelled-documents': { icon: 'close-circle-outline', tone: 'neutral' },
  },
  catalog: {
    products: { icon: 'pricetags-outline', tone: 'primary', isCurrent: true, isBusinessWide: true },
    'price-overrides': { icon: 'ticket-outline', tone: 'warning', isCurrent: true },
    customers: { icon: 'people-outline', tone: 'accent', isCurrent: true },
    suppliers: { icon: 'business-outline', tone: 'info', isCurrent: true },
  },
  stock: {
    'stock-levels': { icon: 'cube-outline', tone: 'info', isCurrent: true },
    'stock-movements': { icon: 'swap-vertical-outline', tone: 'info' },
    transfers: APPEARANCE_BY_TYPE.transfer,
    adjustments: APPEARANCE_BY_TYPE.adjustment,
    manufacturing: APPEARANCE_BY_TYPE.manufacturing,
  },
  money: {
    payments: APPEARANCE_BY_TYPE.payment,
    'cash-adjustments': APPEARANCE_BY_TYPE.cash_adjustment,
    'balance-adjustments': APPEARANCE_BY_TYPE.balance_adjustment,
    journal: { icon: 'book-outline', tone: 'primary' },
  },
  people: {
    attendance: { icon: 'time-outline', tone: 'accent' },
    compensation: { icon: 'card-outline', tone: 'accent' },
    'audit-events': {
      icon: 'shield-checkmark-outline',
      tone: 'neutral',
      isBusinessWide: true,
      permission: 'administer',
    },
  },
}
