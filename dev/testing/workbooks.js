// CommonJS, because Jest, Playwright and plain Node scripts all load it.
const { Workbook } = require('exceljs/dist/exceljs.bare.min.js')

/** Resolves to the bytes of a workbook. `rowsBySheet` has an array of rows for each sheet name. */
function writeWorkbook(rowsBySheet) {
  const workbook = new Workbook()
  for (const [name, rows] of Object.entries(rowsBySheet)) workbook.addWorksheet(name).addRows(rows)
  return workbook.xlsx.writeBuffer()
}

async function readFirstSheet(content) {
  const workbook = await new Workbook().xlsx.load(content)
  return workbook.worksheets[0]
}

/** Resolves to the cell values of the first sheet, row by row. */
async function readRows(content) {
  const sheet = await readFirstSheet(content)
  // exceljs indexes rows and cells from 1.
  const rows = sheet.getSheetValues().slice(1)
  return rows.map((row) => row.slice(1))
}

module.exports = { readFirstSheet, readRows, writeWorkbook }
