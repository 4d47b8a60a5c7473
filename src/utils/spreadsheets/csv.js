import { unparse } from 'papaparse'

// Without it, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = '\ufeff'
// What a spreadsheet would evaluate, except a plain negative number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/

export function writeCsv({ columns, rows, totalRows }) {
  const headings = columns.map((column) => column.heading)
  const options = { escapeFormulae: FORMULA_PATTERN }
  return BYTE_ORDER_MARK + unparse([headings].concat(rows, totalRows), options)
}
