/**
 * A worksheet is what the file writers take:
 * `{ name, columns: [{ heading, type }], rows: value[][], totalRows: value[][] }`.
 * `type` is the server's `ValueType`, and numbers and dates are still its strings.
 */
import { i18n } from '@/src/locales/i18n'

function translateCell(value, type) {
  if (value === null || value === undefined) return null
  if (type === 'code') return i18n.t(`codes:${value}`)
  if (type === 'boolean') return i18n.t(value ? 'yes' : 'no')
  return value
}

/** One row for the totals of columns, then one for each other total, such as a net profit. */
function buildTotalRows({ columns, totals }) {
  const columnTotals = columns.map(({ key }) => totals[key] ?? null)
  const hasColumnTotals = columnTotals.some((total) => total !== null)
  const columnTotalRow = [columnTotals[0] ?? i18n.t('total'), ...columnTotals.slice(1)]
  const padding = columns.slice(2).map(() => null)
  const namedTotalRows = Object.entries(totals)
    .filter(([key]) => !columns.some((column) => column.key === key))
    .filter(([key]) => i18n.exists(`columns:${key}`))
    .map(([key, total]) => [i18n.t(`columns:${key}`), ...padding, total])
  return hasColumnTotals ? [columnTotalRow, ...namedTotalRows] : namedTotalRows
}

/** Converts the `table` of a report or export to a worksheet in the user's language. */
export function buildWorksheet(name, table) {
  const { columns, rows } = table
  return {
    name,
    columns: columns.map(({ key, label, type }) => ({
      heading: label ?? i18n.t(`columns:${key}`),
      type,
    })),
    rows: rows.map((row) => columns.map(({ key, type }) => translateCell(row[key], type))),
    totalRows: buildTotalRows(table),
  }
}
