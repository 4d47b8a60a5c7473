import { API_URL } from './support/addresses'
import { createMember, createStockedProduct, listSales } from './support/api'
import { expect, test } from './support/fixtures'
import { addProduct, openCart, postForCash } from './support/sales'

/** Disconnects the app from the API. Its bundle still loads, as it does on a phone. */
async function setIsOnline(page, isOnline) {
  if (isOnline) await page.unroute(`${API_URL}/**`)
  else await page.route(`${API_URL}/**`, (route) => route.abort())

  function reportConnection(value) {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true })
    window.dispatchEvent(new Event(value ? 'online' : 'offline'))
  }
  await page.addInitScript(reportConnection, isOnline)
  await page.evaluate(reportConnection, isOnline)
}

/** Lets the server apply each post, and drops the reply. */
function dropPostReplies(page, routeOptions) {
  async function dropReply(route) {
    await route.fetch()
    await route.abort()
  }
  return page.route(`${API_URL}/documents/post`, dropReply, routeOptions)
}

test('a draft and a clock-in made offline survive a reload and sync once', async ({
  page,
  app,
  admin,
}) => {
  await createStockedProduct(admin)
  const agent = await createMember(admin, 'agent')
  await app.openAs(agent, '/sell')
  await expect(app.getText('Espresso beans')).toBeVisible()

  await setIsOnline(page, false)
  await addProduct(app)
  await openCart(app)
  await app.pressButton('Save draft')
  await app.pressTab('Home')
  await app.pressButton('Clock in')
  await app.pressButton('Clock in without location')
  await expect(app.getText('Offline · 2 waiting to sync')).toBeVisible()
  await page.reload()
  await app.pressButton('Offline · 2 waiting to sync')
  await expect(app.getText('Clock-in')).toBeVisible()
  await setIsOnline(page, true)

  await expect(app.getText('Everything is synced')).toBeVisible()
  expect(await listSales(admin)).toMatchObject([{ status: 'draft', total: '10.00' }])
  expect((await admin.get('/attendance')).items).toMatchObject([{ clockOut: null }])
})

for (const [description, routeOptions] of [
  ['the first reply', { times: 1 }],
  ['every reply', {}],
]) {
  test(`a post makes one sale when ${description} is dropped`, async ({ page, app, admin }) => {
    await createStockedProduct(admin)
    await app.openAs(admin, '/sale')
    await dropPostReplies(page, routeOptions)

    await addProduct(app)
    await postForCash(app)

    await expect(app.getText('Sale posted · $10.00')).toBeVisible()
    expect(await listSales(admin)).toMatchObject([{ status: 'posted' }])
  })
}

test('a draft that was changed on two phones keeps both versions', async ({ page, app, admin }) => {
  const { id: productId } = await createStockedProduct(admin)
  const buildSale = (quantity) => ({
    type: 'sale',
    posId: admin.posId,
    lines: [{ productId, quantity }],
  })
  const draft = await admin.post('/documents', buildSale('1'))
  await app.openAs(admin, `/sale?draftId=${draft.id}`)
  await app.pressButton('One more Espresso beans')

  await setIsOnline(page, false)
  await app.pressButton('Save draft')
  await admin.put(`/documents/${draft.id}`, { ...buildSale('5'), version: draft.version })
  await setIsOnline(page, true)

  const listTotals = async () => (await listSales(admin)).map((sale) => sale.total).sort()
  await expect.poll(listTotals).toEqual(['20.00', '50.00'])
})
