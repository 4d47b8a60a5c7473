/**
 * A worksheet is what the file writers take:
 * `{ name, columns: [{ heading, type }], rows: value[][], totalRows: value[][] }`.
 * `type` is the server's `ValueType`, and numbers and dates are still its strings.
 */
import { i18n } from '@/src/locales/i18n'

function translateCell(row, { key, type }) {
  const value = row[key] ?? null
  // A row that is not a record, such as a subtotal, is named by a code: `nameCode` for `name`.
  const labelCode = row[`${key}Code`]
  if (value === null) return labelCode ? i18n.t(`codes:${labelCode}`) : null
  if (type === 'code') return i18n.t(`codes:${value}`)
  if (type === 'boolean') return i18n.t(value ? 'yes' : 'no')
  return value
}

/** Without its last day, the row of a week or a month would read as one day's figures. */
function listColumns({ columns, rows }) {
  if (!rows.some((row) => row.endDate > row.date)) return columns
  const periodColumns = [
    { key: 'date', type: 'date', label: i18n.t('dateRange.from') },
    { key: 'endDate', type: 'date', label: i18n.t('dateRange.to') },
  ]
  return columns.flatMap((column) => (column.key === 'date' ? periodColumns : column))
}

function buildTotalRows(columns, { rows, totals }) {
  const values = columns.map(({ key }) => totals[key] ?? null)
  // A statement has its totals among its rows.
  if (rows.some((row) => row.isTotal) || values.every((value) => value === null)) return []
  return [[i18n.t('total'), ...values.slice(1)]]
}

/** Converts the `table` of a report or export to a worksheet in the user's language. */
export function buildWorksheet(name, table) {
  const columns = listColumns(table)
  return {
    name,
    columns: columns.map(({ key, label, type }) => ({
      heading: label ?? i18n.t(`columns:${key}`),
      type,
    })),
    rows: table.rows.map((row) => columns.map((column) => translateCell(row, column))),
    totalRows: buildTotalRows(columns, table),
  }
}
