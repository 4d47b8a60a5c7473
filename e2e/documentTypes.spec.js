import {
  createCustomer,
  createMember,
  createStockedProduct,
  createSupplier,
  getBalance,
  getStock,
  postCashSale,
  postDocument,
} from './support/api'
import { addLine, postDraft, startOperation } from './support/editor'
import { expect, test } from './support/fixtures'

/** Returns a customer who owes 50.00. */
async function createDebtor(admin, { posId = admin.posId, agentId } = {}) {
  const customer = await createCustomer(admin, { agentId })
  const opening = { type: 'balance_adjustment', reason: 'opening', amount: '50.00' }
  await postDocument(admin, { ...opening, posId, contactId: customer.id })
  return customer
}

test('a purchase from a new supplier adds stock and a debt', async ({ admin, app }) => {
  const product = await admin.post('/products', { name: 'Green tea', basePrice: '7.00' })
  await startOperation(app, admin, 'Purchase')
  await app.pressButton('Choose a supplier')
  await app.pressButton('New supplier')
  await app.typeText('Name', 'Terra Imports')
  await app.pressButton('Save')
  await addLine(app, 'Green tea', { Quantity: '12', 'Unit cost': '3.50' })
  await app.pressTab('Cash')
  await app.typeText('Amount', '10')

  await postDraft(app, 'Post $42.00')

  await expect(app.getText('You owe $32.00')).toBeVisible()
  expect(await getStock(admin, product)).toEqual({ quantity: '12.000', value: '42.00' })
})

test('a sale return refunds its share of a discounted sale', async ({ admin, app, page }) => {
  const product = await createStockedProduct(admin, { quantity: '10' })
  const sale = await postCashSale(admin, product, {
    lines: [{ productId: product.id, quantity: '3' }],
    fixedDiscount: '10.00',
    tenders: [{ method: 'cash', amount: '20.00' }],
  })
  await startOperation(app, admin, 'Customer return')
  await page.getByRole('dialog').getByText(sale.number).click()
  await app.pressButton('One more Espresso beans')

  await postDraft(app, 'Post $6.67')

  expect(await getStock(admin, product)).toEqual({ quantity: '8.000', value: '32.00' })
})

test('a purchase return reduces the debt to the supplier', async ({ admin, app }) => {
  const product = await admin.post('/products', { name: 'Green tea', basePrice: '7.00' })
  const supplier = await createSupplier(admin)
  const lines = [{ productId: product.id, quantity: '10', unitPrice: '3.00' }]
  const purchase = await postDocument(admin, { type: 'purchase', contactId: supplier.id, lines })
  await app.openAs(admin, `/documents/${purchase.id}`)
  await app.pressButton('Return items')
  await app.pressButton('One more Green tea')

  await postDraft(app, 'Post $3.00')

  expect(await getBalance(admin, supplier)).toBe('27.00')
})

test('a transfer reaches a POS outside the scope after a shortage is corrected', async ({
  admin,
  app,
}) => {
  const product = await createStockedProduct(admin, { quantity: '2' })
  const otherPos = await admin.post('/pos', { name: 'Riverside' })
  await startOperation(app, await createMember(admin, 'manager'), 'Transfer')
  await app.pressButton('To: Choose')
  await app.pressButton(/^Riverside/)
  await addLine(app, 'Espresso beans', { Quantity: '3' })
  await app.pressButton('Post')
  await app.pressButton('Change to 2')

  await postDraft(app)

  expect(await getStock(admin, product, otherPos.warehouseIds[0])).toEqual({
    quantity: '2.000',
    value: '8.00',
  })
})

test('an adjustment for damage takes stock out', async ({ admin, app }) => {
  const product = await createStockedProduct(admin, { quantity: '10' })
  await startOperation(app, admin, 'Damage or adjustment')
  await addLine(app, 'Espresso beans', { Quantity: '1.5' })

  await postDraft(app)

  expect(await getStock(admin, product)).toEqual({ quantity: '8.500', value: '34.00' })
})

test('manufacturing gives the output the cost of the inputs', async ({ admin, app }) => {
  await createStockedProduct(admin, { name: 'Bread flour', cost: '2.00' })
  const loaf = await admin.post('/products', { name: 'Sourdough loaf', basePrice: '6.00' })
  await startOperation(app, admin, 'Manufacturing')
  await addLine(app, 'Bread flour', { Quantity: '15' }, 'Add ingredient')
  await addLine(app, 'Sourdough loaf', { Quantity: '20' }, 'Add product')

  await postDraft(app)

  expect(await getStock(admin, loaf)).toEqual({ quantity: '20.000', value: '30.00' })
})

test('a payment settles the debt in the POS that has it', async ({ admin, app }) => {
  const otherPos = await admin.post('/pos', { name: 'Riverside', code: 'RS' })
  const customer = await createDebtor(admin, { posId: otherPos.id })
  await startOperation(app, admin, 'Payment')
  await app.pressButton('Choose a contact')
  await app.pressButton('Café Lumen Customer')

  await postDraft(app, 'Post $50.00')

  await expect(app.getText('RS-PM-000001 · Riverside')).toBeVisible()
  expect(await getBalance(admin, customer)).toBe('0.00')
})

test('an agent collects a part payment from their own customer', async ({ admin, app }) => {
  const agent = await createMember(admin, 'agent')
  const customer = await createDebtor(admin, { agentId: agent.login.member.id })
  await app.openAs(agent, `/contacts/${customer.id}`)
  await app.pressButton('Record payment')
  await expect(app.getField('Amount')).toHaveValue('50.00')
  await app.typeText('Amount', '20')

  await postDraft(app, 'Post $20.00')

  expect(await getBalance(admin, customer)).toBe('30.00')
})

test('a balance adjustment writes off a debt', async ({ admin, app }) => {
  const customer = await createDebtor(admin)
  await startOperation(app, admin, 'Balance adjustment')
  await app.pressTab('Write-off')
  await app.pressButton('Choose a contact')
  await app.pressButton('Café Lumen Customer')
  await app.typeText('Amount', '12.50')

  await postDraft(app, 'Post −$12.50')

  expect(await getBalance(admin, customer)).toBe('37.50')
})

test('a cash adjustment books an expense under its category', async ({ admin, app }) => {
  await startOperation(app, admin, 'Expense')
  await app.pressButton('Category: Choose')
  await app.pressButton('Rent')
  await app.typeText('Amount', '900')

  await postDraft(app, 'Post $900.00')

  expect((await admin.get('/documents')).items).toMatchObject([
    { accountName: 'Rent', direction: 'out', total: '900.00' },
  ])
})
