import { readFirstSheet } from '@/dev/testing/workbooks'
import { createZoneConverter } from '../dates'
import { writeCsv } from './csv'
import { buildFileName } from './fileFormats'
import { buildWorksheet } from './worksheet'
import { writeXlsx } from './xlsx'

const toLocalTime = createZoneConverter('America/Mexico_City')

function buildSingleCellWorksheet(type, value, name = 'Sales') {
  return { name, columns: [{ heading: 'Value', type }], rows: [[value]], totalRows: [] }
}

function buildTable(typesByKey, rows, totals = {}) {
  const columns = Object.entries(typesByKey).map(([key, type]) => ({ key, type }))
  return { columns, rows, totals }
}

describe('writeXlsx', () => {
  const writeAndReadSheet = async (worksheet) =>
    readFirstSheet(await writeXlsx(worksheet, { toLocalTime }))

  test.each([
    ['money', '1234567890.12', 1234567890.12, '#,##0.00'],
    ['percent', '8.875', 0.08875, '0.0###%'],
    ['date', '2027-01-31', new Date('2027-01-31T00:00Z'), 'yyyy-mm-dd'],
    ['datetime', '2027-02-01T05:30:00Z', new Date('2027-01-31T23:30Z'), 'yyyy-mm-dd hh:mm'],
    ['text', '00123', '00123', '@'],
    ['text', '=SUM(A1)', '=SUM(A1)', '@'],
    ['text', 'Café <b> & 茶 👍', 'Café <b> & 茶 👍', '@'],
  ])('writes the %s %s with its own cell type', async (type, text, value, numFmt) => {
    const cell = (await writeAndReadSheet(buildSingleCellWorksheet(type, text))).getCell('A2')

    expect([cell.value, cell.numFmt]).toEqual([value, numFmt])
  })

  test('makes the header bold', async () => {
    const sheet = await writeAndReadSheet(buildSingleCellWorksheet('text', 'Honey'))

    expect(sheet.getCell('A1').font.bold).toBe(true)
  })

  test('freezes the header row', async () => {
    const sheet = await writeAndReadSheet(buildSingleCellWorksheet('text', 'Honey'))

    expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }])
  })

  test.each([
    [1, 12],
    [30, 35],
    [200, 50],
  ])('gives a text of %i characters a column of width %i', async (length, expectedWidth) => {
    const sheet = await writeAndReadSheet(buildSingleCellWorksheet('text', 'a'.repeat(length)))

    expect(sheet.getColumn(1).width).toBe(expectedWidth)
  })

  test('keeps the label of a total as text in a date column', async () => {
    const rows = [{ date: '2027-01-31', total: '5.00' }]
    const table = buildTable({ date: 'date', total: 'money' }, rows, { total: '5.00' })

    const sheet = await writeAndReadSheet(buildWorksheet('Sales', table))

    expect(sheet.getRow(3).values.slice(1)).toEqual(['Total', 5])
  })

  test('gives the sheet a name that Excel accepts', async () => {
    const name = '6200 Rent/rates: shops and the warehouse'

    const sheet = await writeAndReadSheet(buildSingleCellWorksheet('text', 'March', name))

    expect(sheet.name).toBe('6200 Rent rates  shops and the ')
  })

  test('is imported without loading exceljs', () => {
    const loadExcelJs = jest.fn()

    jest.isolateModules(() => {
      jest.doMock('exceljs/dist/exceljs.bare.min.js', loadExcelJs)
      require('./fileFormats')
      jest.dontMock('exceljs/dist/exceljs.bare.min.js')
    })

    expect(loadExcelJs).not.toHaveBeenCalled()
  })
})

describe('writeCsv', () => {
  test.each([
    ['text', '=SUM(A1)', `"'=SUM(A1)"`],
    ['text', '@SUM(A1)', `"'@SUM(A1)"`],
    ['text', '-2+3', `"'-2+3"`],
    ['text', 'Fish, "fresh"', '"Fish, ""fresh"""'],
    ['money', '-12.50', '-12.50'],
  ])('writes the %s %s as %s', (type, value, expectedField) => {
    expect(writeCsv(buildSingleCellWorksheet(type, value))).toBe(`\ufeffValue\r\n${expectedField}`)
  })
})

describe('buildWorksheet', () => {
  test('translates codes and booleans', () => {
    const rows = [{ type: 'sale_return', active: false }]

    const worksheet = buildWorksheet('', buildTable({ type: 'code', active: 'boolean' }, rows))

    expect(worksheet.rows).toEqual([['Return', 'No']])
  })

  test('names a row without a record by its code', () => {
    const table = buildTable({ name: 'text' }, [{ name: null, nameCode: 'opening_cash' }])

    expect(buildWorksheet('', table).rows).toEqual([['Opening cash']])
  })

  test('adds no total to a table that has its own total rows', () => {
    const rows = [{ name: 'Assets', total: '5.00', isTotal: true }]
    const table = buildTable({ name: 'text', total: 'money' }, rows, { total: '5.00' })

    expect(buildWorksheet('', table).totalRows).toEqual([])
  })

  test('gives the row of a week its last day', () => {
    const table = buildTable({ date: 'date' }, [{ date: '2027-03-01', endDate: '2027-03-07' }])

    expect(buildWorksheet('', table).rows).toEqual([['2027-03-01', '2027-03-07']])
  })
})

test('builds a file name without path separators or accents', () => {
  expect(buildFileName(['Sales', '../Café 1', undefined], 'csv')).toBe('sales-cafe-1.csv')
})
