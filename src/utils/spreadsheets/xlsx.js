import { lightColors } from '@/src/config/theme'

const MIN_COLUMN_WIDTH = 12
const MAX_COLUMN_WIDTH = 50
// Room for bold type, group separators and the header's filter button.
const COLUMN_PADDING = 5
// Excel refuses to open a workbook that passes either limit.
const MAX_SHEET_NAME_LENGTH = 31
const MAX_TEXT_LENGTH = 32_767
const FASTEST_COMPRESSION = { compression: 'DEFLATE', compressionOptions: { level: 1 } }

const TEXT_FORMAT = '@'
const NUMBER_FORMATS = {
  money: '#,##0.00',
  hours: '#,##0.00',
  integer: '#,##0',
  quantity: 'General',
  percent: '0.0###%',
  date: 'yyyy-mm-dd',
  datetime: 'yyyy-mm-dd hh:mm',
}
const BOLD_FONT = { name: 'Calibri', size: 11, bold: true }
const HEADER_FILL = {
  type: 'pattern',
  pattern: 'solid',
  fgColor: { argb: lightColors.primarySoft.replace('#', 'FF') },
}

/** A cell has no time zone, and exceljs writes the UTC fields of a Date. */
function toCellDate({ date, hour = 0, minute = 0 }) {
  const cellDate = new Date(date)
  cellDate.setUTCHours(hour, minute)
  return cellDate
}

function toCellValue(value, type, toLocalTime) {
  // exceljs creates no cell for undefined.
  if (value === null) return undefined
  if (type === 'date') return toCellDate({ date: value })
  if (type === 'datetime') return toCellDate(toLocalTime(value))
  if (type === 'percent') return Number(`${value}e-2`)
  if (type in NUMBER_FORMATS) return Number(value)
  return value.length > MAX_TEXT_LENGTH ? `${value.slice(0, MAX_TEXT_LENGTH - 1)}…` : value
}

function defineColumn({ heading, type }, values) {
  const maxLength = values.reduce(
    (length, value) => Math.max(length, String(value ?? '').length),
    heading.length,
  )
  const contentWidth = type === 'datetime' ? NUMBER_FORMATS.datetime.length : maxLength
  return {
    header: heading,
    width: Math.min(Math.max(contentWidth + COLUMN_PADDING, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH),
    style: { numFmt: NUMBER_FORMATS[type] ?? TEXT_FORMAT },
  }
}

const toSheetName = (name) => name.replace(/[\\/?*:[\]']/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH)

/** Resolves to the bytes of a workbook. `toLocalTime` converts instants to the business's zone. */
export async function writeXlsx({ name, columns, rows, totalRows }, { toLocalTime }) {
  // Required on first use, since it is large. The default build would replace the global Promise.
  const { Workbook } = require('exceljs/dist/exceljs.bare.min.js')
  const workbook = new Workbook()
  const sheet = workbook.addWorksheet(toSheetName(name), {
    views: [{ state: 'frozen', ySplit: 1 }],
  })
  const allRows = rows.concat(totalRows)
  const listValues = (columnIndex) => allRows.map((row) => row[columnIndex])
  sheet.columns = columns.map((column, index) => defineColumn(column, listValues(index)))
  sheet.autoFilter = { from: 'A1', to: { row: rows.length + 1, column: columns.length } }
  sheet.getRow(1).eachCell((cell) => {
    cell.style = { font: BOLD_FONT, fill: HEADER_FILL }
  })

  const toCellValues = (row) =>
    row.map((value, index) => toCellValue(value, columns[index].type, toLocalTime))
  // exceljs serializes each style object once, and by default gives every cell its own.
  function shareColumnStyle(cell, columnNumber) {
    cell.style = sheet.getColumn(columnNumber).style
  }
  for (const row of rows) sheet.addRow(toCellValues(row)).eachCell(shareColumnStyle)
  for (const [label, ...totals] of totalRows) {
    const totalRow = sheet.addRow(toCellValues([null, ...totals]))
    totalRow.getCell(1).value = label
    totalRow.font = BOLD_FONT
  }
  return new Uint8Array(await workbook.xlsx.writeBuffer({ zip: FASTEST_COMPRESSION }))
}
