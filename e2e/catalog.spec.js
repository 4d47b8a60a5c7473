import { createCustomer, createStockedProduct } from './support/api'
import { expect, test } from './support/fixtures'

test('a new product gets its opening stock in the same form', async ({ admin, app }) => {
  await app.openAs(admin, '/catalog')

  await app.pressButton('New product')
  await app.typeText('Name', 'Oat milk')
  await app.typeText('Price', '3.50')
  await app.typeText('Cost', '2.10')
  await app.typeText('Opening stock', '24')
  await app.pressButton('Add product')
  await app.getText('24 in stock').click()

  await expect(app.getText('24 in total')).toBeVisible()
  await expect(app.getText('$50.40')).toBeVisible()
})

test('deleting a product that has documents deactivates it', async ({ admin, app }) => {
  const product = await createStockedProduct(admin)
  await app.openAs(admin, `/catalog/products/${product.id}`)

  await app.pressButton('More actions')
  await app.pressButton('Delete')
  await app.pressButton('Delete')

  await expect(app.getText('Espresso beans is on documents, so it was made inactive')).toBeVisible()
  await expect(app.getButton('Reactivate')).toBeVisible()
})

test('a new customer price list sets the price of a sale', async ({ admin, app }) => {
  const product = await createStockedProduct(admin)
  const customer = await createCustomer(admin)
  await app.openAs(admin, '/catalog')

  await app.pressTab('Price lists')
  await app.pressButton('New price list')
  await app.pressButton('Café Lumen')
  await app.pressButton('Add price')
  await app.pressButton('Product: Choose')
  await app.pressButton('Espresso beans')
  await app.typeText('Price', '9')
  await app.pressButton('Save')

  await expect(app.getText('10% off')).toBeVisible()
  const sale = await admin.post('/documents', {
    type: 'sale',
    posId: admin.posId,
    contactId: customer.id,
    lines: [{ productId: product.id, quantity: '1' }],
  })
  expect(sale.lines).toMatchObject([{ unitPrice: '9.00', priceSource: 'customer' }])
})
