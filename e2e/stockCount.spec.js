import { createMember, createStockedProduct, postCashSale } from './support/api'
import { expect, test } from './support/fixtures'

async function countProduct(app, name, quantity) {
  await app.getText(name).click()
  await app.typeText('On the shelf', quantity)
  await app.pressButton('Done')
}

test('a count survives a restart and allows for a sale made since', async ({
  admin,
  app,
  page,
}) => {
  const product = await createStockedProduct(admin, { quantity: '10' })
  await app.openAs(await createMember(admin, 'manager'), '/stock/count')
  await countProduct(app, 'Espresso beans', '8')
  await page.goto('/stock')
  await app.pressButton('Count stock')
  await postCashSale(admin, product)

  await app.getText('Review').click()
  await expect(page.getByText('Counted 8, expected 10')).toBeVisible()
  await app.pressButton('Post count')

  await expect(app.getText('$28.00')).toBeVisible()
  expect((await admin.get('/stock-levels')).items).toMatchObject([{ quantity: '7.000' }])
})

test('a first count asks for the unit cost and posts opening stock', async ({ admin, app }) => {
  await admin.post('/products', { name: 'Oat milk', basePrice: '3.50' })
  await app.openAs(admin, '/stock/count')
  await countProduct(app, 'Oat milk', '6')

  await app.getText('Review').click()
  await app.pressButton('Enter the unit cost')
  await app.typeText('Unit cost', '2.50')
  await app.pressButton('Save')
  await app.pressButton('Post count')

  await expect(app.getText('Count posted. Stock is updated.')).toBeVisible()
  const { items } = await admin.get('/documents')
  expect(items).toMatchObject([{ reason: 'opening', status: 'posted', total: '15.00' }])
})
