/** Where a report opens, and where its rows lead. `filters` is `{ from, to, posId }`. */

function omitUndefined(params) {
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined))
}

export function buildReportRoute(name, filters) {
  return { pathname: `/reports/${name}`, params: omitUndefined(filters) }
}

function buildDocumentsRoute(row, { posId }, type) {
  const params = { type, status: 'posted', from: row.date, to: row.endDate, posId }
  return { pathname: '/documents', params: omitUndefined(params) }
}

const ROUTE_BUILDERS_BY_ROW_KIND = {
  sales: (row, filters) => buildDocumentsRoute(row, filters, ['sale', 'sale_return']),
  documents: (row, filters) => buildDocumentsRoute(row, filters),
  product: (row) => `/catalog/products/${row.id}`,
  contact: (row) => `/contacts/${row.id}`,
  member: (row) => `/staff/${row.memberId ?? row.id}`,
  pos: (row) => `/pos/${row.id}`,
}

export const ROW_KINDS_BY_REPORT = {
  'sales-overview': 'sales',
  revenue: 'sales',
  'profit-margins': 'sales',
  'top-products': 'product',
  'top-customers': 'contact',
  purchases: 'contact',
  'inventory-value': 'product',
  'agent-performance': 'member',
  attendance: 'member',
  'receivables-payables': 'contact',
  'cash-position': 'documents',
  'pos-change': 'pos',
  'product-change': 'product',
  'below-cost': 'product',
  'low-best-sellers': 'product',
  'idle-stock': 'product',
  'lapsed-customers': 'contact',
  'overdue-debts': 'contact',
  'flagged-attendance': 'member',
}

/** The rows of walk-in sales and of the head office have no record to open. */
export function hasRowRoute(row) {
  return row.id !== null
}

export function buildRowRoute(rowKind, row, filters) {
  return ROUTE_BUILDERS_BY_ROW_KIND[rowKind](row, filters)
}
