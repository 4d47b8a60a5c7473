/** `isAboutToday` marks a rule that looks at today's stock, whatever the date range. */
export const INSIGHTS = {
  'pos-change': { isChange: true },
  'product-change': { icon: 'pricetags-outline', isChange: true },
  'below-cost': { icon: 'pricetag-outline', tone: 'danger' },
  'low-best-sellers': { icon: 'alert-circle-outline', tone: 'warning', isAboutToday: true },
  'idle-stock': { icon: 'archive-outline', tone: 'info', isAboutToday: true },
  'lapsed-customers': { icon: 'person-remove-outline', tone: 'accent' },
  'overdue-debts': { icon: 'hourglass-outline', tone: 'danger' },
  'flagged-attendance': { icon: 'flag-outline', tone: 'warning' },
}
