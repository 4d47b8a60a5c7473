import { readRows, writeWorkbook } from '../dev/testing/workbooks'
import {
  createCustomer,
  createStockedProduct,
  enableFinancialMode,
  postCashSale,
} from './support/api'
import { captureSharedFile, chooseFile } from './support/files'
import { expect, test } from './support/fixtures'

async function reviewFile({ app, page }, content) {
  await chooseFile(page, app.getButton('Choose an Excel file'), 'upload.xlsx', content)
  await app.pressButton('Review the rows')
}

async function exportWorkbook({ app, page }, title) {
  await app.getText(title).click()
  return (await captureSharedFile(page, app.getButton('Share Excel file'))).content
}

const getKpiCard = (app, label) => app.getText(label).locator('..')

test('Acceptance 9: Import errors', async ({ page, app, admin }) => {
  const rows = Array.from({ length: 10 }, (_, index) => [`Customer ${index}`, `555 010${index}`])
  rows[5][0] = null
  await app.openAs(admin, '/import?entity=customers')

  await reviewFile({ app, page }, await writeWorkbook({ Sheet1: [['Customer', 'Phone'], ...rows] }))

  await expect(getKpiCard(app, 'Errors')).toHaveText('Errors1')
  await expect(app.getText('Row 7: the name is missing')).toBeVisible()
  await expect(app.getButton('Import 9 customers')).toBeDisabled()

  await app.getButton('Skip rows with errors', 'switch').click()
  await app.pressButton('Import 9 customers')

  await expect(app.getText('9 customers')).toBeVisible()
  expect((await admin.get('/contacts')).items).toHaveLength(9)
})

test('Acceptance 10: Export', async ({ page, app, admin }) => {
  const product = await createStockedProduct(admin)
  const customer = await createCustomer(admin, { name: '=SUM(A1)' })
  const sales = []
  while (sales.length < 5)
    sales.push(await postCashSale(admin, product, { contactId: customer.id }))
  await app.openAs(admin, '/export')

  const rows = await readRows(await exportWorkbook({ app, page }, 'Sales'))

  expect(rows.map((row) => row.slice(0, 4))).toEqual([
    ['Number', 'Date', 'Customer', 'Total'],
    ...sales.map((sale) => [sale.number, new Date(sale.date), '=SUM(A1)', 10]),
  ])
})

test('exports a statement with its total rows', async ({ page, app, admin }) => {
  await enableFinancialMode(admin)
  await postCashSale(admin, await createStockedProduct(admin))
  await app.openAs(admin, '/export')
  await app.pressTab('Reports')

  const rows = await readRows(await exportWorkbook({ app, page }, 'Income statement'))

  expect(rows[1]).toEqual(['4000', 'Sales revenue', 10])
  expect(rows.at(-1).slice(1)).toEqual(['Net profit', 6])
})

test('imports products and then their stock from one file', async ({ page, app, admin }) => {
  const rows = [['Price list'], [], ['Item Name', 'Retail price', 'On hand'], ['Honey', '9,80', 12]]
  const content = await writeWorkbook({ Sheet1: rows })
  await app.openAs(admin, '/import')

  await reviewFile({ app, page }, content)
  await app.pressButton('Import 1 product')
  await app.getText('Import opening stock').click()
  await reviewFile({ app, page }, content)
  await app.pressButton('Import 1 stock count')
  await app.pressButton('View stock')

  await expect(app.getText('Honey')).toBeVisible()
  expect((await admin.get('/stock-levels')).items).toMatchObject([{ quantity: '12.000' }])
})

async function createRecordsWithEveryField(admin) {
  const taxRate = await admin.post('/tax-rates', { name: 'City', percent: '8.875' })
  const product = await admin.post('/products', {
    name: 'Crème  fraîche',
    sku: '00123',
    barcode: '0400638133393112',
    category: 'Dairy',
    unit: 'pcs',
    kind: 'material',
    basePrice: '1375.00',
    cost: '0.07',
    reorderLevel: '1.375',
    taxRateId: taxRate.id,
  })
  const price = { productId: product.id, price: '9.10', validFrom: '2027-03-04' }
  await admin.post('/price-overrides', { scope: 'pos', scopeId: admin.posId, ...price })
  const profile = { name: '=SUM(A1)', phone: '+44 20', email: 'a@example.com', taxNumber: '007' }
  for (const type of ['customer', 'supplier']) await admin.post('/contacts', { type, ...profile })
}

for (const title of ['Products', 'Customers', 'Suppliers', 'Price lists']) {
  test(`an export of ${title} imports again and changes nothing`, async ({ page, app, admin }) => {
    await createRecordsWithEveryField(admin)
    await app.openAs(admin, '/export')
    const content = await exportWorkbook({ app, page }, title)

    await page.goto('/import')
    await app.getText(title).click()
    await reviewFile({ app, page }, content)

    await expect(app.getText('Row 2 · Already up to date')).toBeVisible()
  })
}

test('every column of every template is recognized', async ({ page, app, admin }) => {
  await app.openAs(admin, '/import')

  for (const title of ['Products', 'Customers', 'Suppliers', 'Price lists', 'Opening stock']) {
    await app.getText(title).click()
    const { name, content } = await captureSharedFile(page, app.getButton('Get a template'))
    await chooseFile(page, app.getButton('Choose an Excel file'), name, content)

    const [headings] = await readRows(content)
    for (const heading of headings) await expect(app.getText(`“${heading}”`)).toBeVisible()
    await app.pressButton('Back')
  }
})
