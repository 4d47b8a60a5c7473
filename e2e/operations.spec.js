import {
  createMember,
  createStockedProduct,
  createSupplier,
  enableFinancialMode,
  getStock,
  postCashSale,
  postDocument,
} from './support/api'
import { postDraft, startOperation } from './support/editor'
import { expect, test } from './support/fixtures'

test('Acceptance 6: Cancelling a document', async ({ admin, app }) => {
  const product = await createStockedProduct(admin, { quantity: '10' })
  await enableFinancialMode(admin)
  const sale = await postCashSale(admin, product)
  await app.openAs(admin, '/operations')
  await app.pressButton(new RegExp(sale.number))

  await app.pressButton('More actions')
  await app.pressButton('Cancel sale')
  await app.typeText('Why is it cancelled?', 'Entered twice')
  await app.pressButton('Cancel sale')

  await expect(app.getText('Cancelled')).toBeVisible()
  expect(await getStock(admin, product)).toEqual({ quantity: '10.000', value: '40.00' })
  const { items: entries } = await admin.get('/journals', { sourceDocumentId: sale.id })
  const cashLines = entries.map(({ lines }) => lines.find((line) => line.accountName === 'Cash'))
  expect(cashLines).toMatchObject([{ credit: '10.00' }, { debit: '10.00' }])
})

test('Acceptance 11: POS scope', async ({ admin, app, page }) => {
  const otherPos = await admin.post('/pos', { name: 'Riverside', code: 'RS' })
  const ownSale = await postCashSale(admin, await createStockedProduct(admin))
  const otherProduct = await createStockedProduct(admin, { name: 'Green tea', posId: otherPos.id })
  await postCashSale(admin, otherProduct, { posId: otherPos.id })

  await app.openAs(await createMember(admin, 'manager'), '/operations')

  await expect(app.getText(`Sale · ${ownSale.number}`)).toBeVisible()
  await expect(page.getByText(/RS-|Riverside/)).toHaveCount(0)
})

test('a link with several types lists those types only', async ({ admin, app, page }) => {
  const sale = await postCashSale(admin, await createStockedProduct(admin))

  await app.openAs(admin, '/documents?type=sale,sale_return')

  await expect(app.getText(`Sale · ${sale.number}`)).toBeVisible()
  await expect(page.getByText('Opening stock')).toHaveCount(0)
})

test('an agent sees their own sale without its cost', async ({ admin, app, page }) => {
  const agent = await createMember(admin, 'agent')
  const sale = await postCashSale(agent, await createStockedProduct(admin))

  await app.openAs(agent, `/documents/${sale.id}`)

  await expect(app.getText('Posted by Jonas Berg')).toBeVisible()
  await expect(page.getByText(/Cost of goods|\$4\.00/)).toHaveCount(0)
})

test('Duplicate repeats a purchase in two taps', async ({ admin, app }) => {
  const product = await admin.post('/products', { name: 'Green tea', basePrice: '7.00' })
  const supplier = await createSupplier(admin)
  const lines = [{ productId: product.id, quantity: '12', unitPrice: '3.00' }]
  const purchase = await postDocument(admin, { type: 'purchase', contactId: supplier.id, lines })
  await app.openAs(admin, `/documents/${purchase.id}`)

  await app.pressButton('Duplicate')
  await postDraft(app, 'Post $36.00')

  expect(await getStock(admin, product)).toEqual({ quantity: '24.000', value: '72.00' })
})

test('a draft from an offline post is edited, synced and posted', async ({
  admin,
  app,
  context,
}) => {
  await startOperation(app, admin, 'Opening cash')
  await app.typeText('Amount', '100')
  await context.setOffline(true)
  await app.pressButton('Post $100.00')
  await expect(app.getText(/^Posting needs a connection/)).toBeVisible()
  await app.pressButton('Close')
  await app.pressButton(/Not synced/)
  await app.typeText('Amount', '150')
  await app.pressButton('Save draft')

  await context.setOffline(false)
  await app.pressButton(/\$150\.00 Draft/)
  await postDraft(app)

  expect((await admin.get('/documents')).items).toMatchObject([
    { status: 'posted', total: '150.00' },
  ])
})

test('a date in a locked period is refused beside the date, and the draft is kept', async ({
  admin,
  app,
}) => {
  await admin.patch('/business', { lockDate: '2024-12-31' })
  await startOperation(app, admin, 'Opening cash')
  await app.typeText('Amount', '100')
  await app.pressButton('Date: Today')
  await app.typeText('Typed date', '2024-12-30')
  await app.pressButton('Done')

  await app.pressButton('Post $100.00')

  await expect(app.getText('The books are locked up to 31 Dec 2024.')).toBeVisible()
  expect((await admin.get('/documents')).items).toMatchObject([{ status: 'draft' }])
})
