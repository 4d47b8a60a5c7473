import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'
import { getFiscalYearStart } from '../bookDates'
import { buildJournalRoute, buildLedgerRoute, buildStatementRoute } from '../bookRoutes'

export function getRowName(row) {
  return row.nameCode ? i18n.t(`codes:${row.nameCode}`) : row.name
}

export function hasAmounts({ columns, rows }) {
  const keys = columns.filter(({ type }) => type === 'money').map(({ key }) => key)
  return rows.some((row) => keys.some((key) => !Big(row[key]).eq(0)))
}

/** Returns one `{ totalRow, detailRows }` per total. A total outside any section has no details. */
export function groupRowsByTotal(rows) {
  return rows
    .filter((row) => row.isTotal)
    .map((totalRow) => ({
      totalRow,
      detailRows: rows.filter((row) => !row.isTotal && row.section === totalRow.section),
    }))
}

/** The ledger behind a balance starts with the books, so that it lists every line of the balance. */
function getLedgerStart(business, to) {
  const startDate = business.financialStartDate
  return startDate && startDate <= to ? startDate : getFiscalYearStart(business, to)
}

/** Returns the route of the records behind a detail row. A statement of balances has no `from`. */
export function buildRowRoute(row, { business, book, from, to }) {
  if (row.accountId)
    return buildLedgerRoute(row.accountId, { book, from: from ?? getLedgerStart(business, to), to })
  if (row.source) return buildJournalRoute({ book, from, to, source: row.source })
  // Only current earnings have neither an account nor a source.
  const yearStart = getFiscalYearStart(business, to)
  return buildStatementRoute('income-statement', { book, from: yearStart, to })
}
