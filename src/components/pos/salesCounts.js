import { i18n } from '@/src/locales/i18n'

/** "41 sales · 1 return" */
export function describeSalesCounts({ saleCount, returnCount }) {
  const parts = [
    saleCount && i18n.t('pos:saleCount', { count: saleCount }),
    returnCount && i18n.t('pos:returnCount', { count: returnCount }),
  ]
  return parts.filter(Boolean).join(' · ') || i18n.t('pos:noSales')
}
