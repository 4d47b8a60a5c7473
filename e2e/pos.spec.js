import { createStockedProduct, postCashSale } from './support/api'
import { expect, test } from './support/fixtures'

test('a sale on another phone appears in the open store day', async ({ app, admin }) => {
  const product = await createStockedProduct(admin)
  await app.openAs(admin, `/pos/${admin.posId}`)
  await expect(app.getText('No sales')).toBeVisible()

  await postCashSale(admin, product)

  await expect(app.getText('1 sale')).toBeVisible()
})

test('adds a warehouse to a store', async ({ app, admin }) => {
  await app.openAs(admin, `/pos/${admin.posId}`)

  await app.pressButton('More actions')
  await app.pressButton('Edit store')
  await app.pressButton('New warehouse')
  await app.typeText('Name', 'Cellar')
  await app.pressButton('Save')

  await expect(app.getText('Cellar')).toBeVisible()
})
