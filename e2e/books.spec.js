import {
  createStockedProduct,
  createSupplier,
  enableFinancialMode,
  postCashSale,
  postDocument,
} from './support/api'
import { captureSharedFile } from './support/files'
import { expect, test } from './support/fixtures'

/** Opens with stock of 400, buys 40 more on credit, and sells one unit costing 4 for 10 in cash. */
async function postTrade(admin) {
  const product = await createStockedProduct(admin)
  const supplier = await createSupplier(admin)
  const lines = [{ productId: product.id, quantity: '10' }]
  await postDocument(admin, { type: 'purchase', contactId: supplier.id, lines })
  return postCashSale(admin, product)
}

async function submitLoanEntry(app, admin, { credit }) {
  await enableFinancialMode(admin)
  await app.openAs(admin, '/finance')
  await app.pressButton('New entry')
  await app.typeText('Memo', 'Quayside loan')
  await app.pressButton('Account 1: Choose an account')
  await app.getText('Bank').click()
  await app.typeText('Debit, line 1', '500')
  await app.pressButton('Account 2: Choose an account')
  await app.getText('Loans').click()
  await app.typeText('Credit, line 2', credit)
  await app.pressButton('Post entry')
}

test('Acceptance 12: Balance sheet', async ({ app, admin }) => {
  await enableFinancialMode(admin)
  await postTrade(admin)
  await app.openAs(admin, '/finance')

  await app.pressButton('Balance sheet')

  await expect(app.getField('Assets, $446.00')).toBeVisible()
  await expect(app.getField('Liabilities, $40.00')).toBeVisible()
  await expect(app.getButton('Opening balance equity, 400.00')).toBeVisible()
  await expect(app.getButton('Current earnings, 6.00')).toBeVisible()
  await expect(app.getField('Liabilities and equity, $446.00')).toBeVisible()
  await expect(app.getText('In balance')).toBeVisible()
})

test('turns financial mode on with the confirmed opening entry', async ({ app, admin }) => {
  await postTrade(admin)
  await app.openAs(admin, '/finance')

  await app.pressButton('Turn on financial mode')
  await app.typeText('Money in the bank', '1000')
  await app.pressButton('Confirm and turn on')
  await app.pressButton('Trial balance')

  await expect(app.getButton('Cash, Debit 10.00')).toBeVisible()
  await expect(app.getButton('Bank, Debit 1,000.00')).toBeVisible()
  await expect(app.getButton('Inventory, Debit 436.00')).toBeVisible()
  await expect(app.getButton('Accounts payable, Credit 40.00')).toBeVisible()
  await expect(app.getButton('Opening balance equity, Credit 1,406.00')).toBeVisible()
})

test('rejects an unbalanced entry and keeps its amounts', async ({ app, admin }) => {
  await submitLoanEntry(app, admin, { credit: '450' })

  await expect(app.getText('Debits and credits must be equal before you can post.')).toBeVisible()
  await expect(app.getField('Difference: $50.00')).toBeVisible()
})

test('posts a manual entry', async ({ app, admin }) => {
  await submitLoanEntry(app, admin, { credit: '500' })

  await expect(app.getButton('Bank, Debit 500.00')).toBeVisible()
})

test('reverses a manual entry', async ({ app, admin }) => {
  await submitLoanEntry(app, admin, { credit: '500' })

  await app.pressButton('Reverse')
  await app.pressButton('Reverse entry')
  await app.pressButton('View reversal')

  await expect(app.getButton('Bank, Credit 500.00')).toBeVisible()
})

test('opens a figure’s ledger, then its entry, then its document', async ({ page, app, admin }) => {
  await enableFinancialMode(admin)
  const sale = await postTrade(admin)
  await app.openAs(admin, '/books/statements/income-statement')

  await app.pressButton('Sales revenue, 10.00')
  await app.getText(sale.number).click()
  await app.getText('Open the document').click()

  await expect(page).toHaveURL(`/documents/${sale.id}`)
})

test('opens the entry of a document', async ({ app, admin }) => {
  await enableFinancialMode(admin)
  const sale = await postTrade(admin)
  await app.openAs(admin, `/documents/${sale.id}`)

  await app.getText('Sale entry').click()

  await expect(app.getButton('Cost of goods sold, Debit 4.00')).toBeVisible()
})

test('shares a statement with the names of its totals', async ({ page, app, admin }) => {
  await enableFinancialMode(admin)
  await postTrade(admin)
  await app.openAs(admin, '/books/statements/balance-sheet')
  await app.pressButton('Share')
  await page.getByRole('button', { name: /^CSV/ }).click()

  const { content } = await captureSharedFile(page, app.getButton('Share CSV file'))

  expect(content.toString()).toContain('Total assets,446.00')
})

test('shows a price change in the audit log', async ({ app, admin }) => {
  const product = await createStockedProduct(admin)
  await admin.patch(`/products/${product.id}`, { basePrice: '12.50' })

  await app.openAs(admin, '/audit')

  await expect(app.getText('Nora Whitfield changed the product Espresso beans')).toBeVisible()
  await expect(app.getText('Price: $10.00 → $12.50')).toBeVisible()
})
