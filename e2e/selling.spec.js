import {
  createCustomer,
  createMember,
  createStockedProduct,
  enableFinancialMode,
  listSales,
} from './support/api'
import { expect, test } from './support/fixtures'
import { addProduct, chooseCustomer, openCart, postForCash } from './support/sales'

test('Acceptance 2: Agent pricing', async ({ app, admin }) => {
  const product = await createStockedProduct(admin, { basePrice: '10.00' })
  const customer = await createCustomer(admin)
  const agent = await createMember(admin, 'agent')
  const createPrice = (fields) =>
    admin.post('/price-overrides', { productId: product.id, validFrom: '2020-01-01', ...fields })
  await createPrice({ scope: 'customer', scopeId: customer.id, price: '9.00' })
  await createPrice({ scope: 'agent', scopeId: agent.login.member.id, price: '8.00' })
  await app.openAs(agent, '/sell')

  await addProduct(app)
  await openCart(app)
  await chooseCustomer(app, 'Café Lumen')
  await expect(app.getButton('Espresso beans $8.00 Agent price')).toBeVisible()
  await postForCash(app)

  await expect(app.getText('Sale posted · $8.00')).toBeVisible()
})

test('Acceptance 3: Stock guard', async ({ page, app, admin }) => {
  await createStockedProduct(admin, { quantity: '2' })
  await app.openAs(admin, '/sale')

  await app.getButton(/^Espresso beans/).click({ clickCount: 3 })
  await postForCash(app)

  await expect(app.getText('Not enough stock to post this sale.')).toBeVisible()
  await expect(page.getByText(/^Only 2 in /)).toBeVisible()
  expect(await listSales(admin)).toMatchObject([{ status: 'draft', total: '30.00' }])
})

test('Acceptance 4: Auto-posting', async ({ page, app, admin }) => {
  await enableFinancialMode(admin)
  const { id: taxRateId } = await admin.post('/tax-rates', { name: 'Standard', percent: '20' })
  await createStockedProduct(admin, { basePrice: '100.00', cost: '40.00', taxRateId })
  await app.openAs(admin, '/sale')

  await addProduct(app)
  await postForCash(app)

  await expect(app.getText('Sale posted · $120.00')).toBeVisible()
  const [sale] = await listSales(admin)
  const [entry] = (await admin.get('/journals', { sourceDocumentId: sale.id })).items
  const sumSide = (side) => entry.lines.reduce((sum, line) => sum + Number(line[side]), 0)
  expect([sumSide('debit'), sumSide('credit')]).toEqual([160, 160])
  await page.goto('/books/statements/trial-balance')
  await expect(app.getText('In balance')).toBeVisible()
  await expect(app.getText('Sales revenue')).toBeVisible()
})

test('Acceptance 5: Operational mode', async ({ app, admin }) => {
  await createStockedProduct(admin, { basePrice: '37.00' })
  await app.openAs(admin, '/')

  await app.pressButton('New sale')
  await addProduct(app)
  await postForCash(app)
  await expect(app.getText('Sale posted · $37.00')).toBeVisible()
  await app.pressButton('Close')

  await expect(app.getText('Sales overview')).toBeVisible()
  await expect(app.getText('$37.00')).toBeVisible()
  expect((await admin.get('/journals')).items).toEqual([])
})

test('a one-item cash sale takes three taps', async ({ app, admin }) => {
  await createStockedProduct(admin)
  await app.openAs(admin, '/sale')

  await app.pressButton('Espresso beans, $10.00, 100 in stock')
  await app.pressButton('Charge $10.00')
  await app.pressButton('Post sale')

  await expect(app.getText('Sale posted · $10.00')).toBeVisible()
  await expect(app.getButton('Espresso beans, $10.00, 99 in stock')).toBeVisible()
  expect(await listSales(admin)).toMatchObject([{ status: 'posted', total: '10.00' }])
})

test('splits a payment between cash and card', async ({ app, admin }) => {
  await createStockedProduct(admin)
  await app.openAs(admin, '/sale')
  await addProduct(app)
  await app.pressButton('Charge $10.00')

  await app.pressButton('Split')
  await app.pressButton('4')
  await app.getButton('Card $0.00', 'radio').click()
  await app.pressButton('Post sale')
  await app.pressButton('Receipt')

  await expect(app.getText('Cash received$4.00')).toBeVisible()
  await expect(app.getText('Paid by card$6.00')).toBeVisible()
})

test('pay later adds the sale to a new customer’s balance', async ({ app, admin }) => {
  await createStockedProduct(admin)
  await app.openAs(admin, '/sale')
  await addProduct(app)
  await app.pressButton('Charge $10.00')

  await app.pressTab('Pay later')
  await chooseCustomer(app, 'New customer')
  await app.typeText('Name', 'Quay Bakery')
  await app.pressButton('Save')
  await app.pressButton('Post sale')

  await expect(app.getText('Sale posted · $10.00')).toBeVisible()
  const { items: contacts } = await admin.get('/contacts')
  expect(contacts).toMatchObject([{ name: 'Quay Bakery', balance: '10.00' }])
})

test('saves a draft, resumes it and posts it as one sale', async ({ app, admin }) => {
  await createStockedProduct(admin)
  await createCustomer(admin)
  await app.openAs(admin, '/sale')
  await addProduct(app)
  await openCart(app)
  await chooseCustomer(app, 'Café Lumen')

  await app.pressButton('Save draft')
  await app.pressButton('1 draft')
  await app.pressButton(/^Café Lumen/)
  await app.pressButton('One more Espresso beans')
  await postForCash(app)

  await expect(app.getText('Sale posted · $20.00')).toBeVisible()
  expect(await listSales(admin)).toMatchObject([{ status: 'posted', contactName: 'Café Lumen' }])
})
