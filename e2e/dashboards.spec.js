import { createStockedProduct, postCashSale } from './support/api'
import { expect, test } from './support/fixtures'

const SALES_CHART = 'Sales overview chart. Opens the report.'

async function selectDashboard(app, name) {
  await app.getText('Sales overview').click()
  await app.pressButton(name)
}

test('goes from Home to a sorted report and on to the product of a row', async ({
  page,
  app,
  admin,
}) => {
  const beans = await createStockedProduct(admin)
  const oil = await createStockedProduct(admin, { name: 'Olive oil', basePrice: '14.50' })
  await postCashSale(admin, beans)
  await postCashSale(admin, oil)
  await app.openAs(admin)
  const rows = page.getByRole('button', { name: /, Net revenue / })

  await selectDashboard(app, 'Top products')
  await app.pressButton('View report')
  await expect(rows).toHaveText([/Olive oil\$14\.50/, /Espresso beans\$10\.00/])
  await app.pressButton('Sort by Net revenue')
  await expect(rows).toHaveText([/Espresso beans/, /Olive oil/])
  await rows.first().click()

  await expect(page).toHaveURL(`/catalog/products/${beans.id}`)
})

test('goes from the chart to a day of its report and on to that day’s sales', async ({
  app,
  admin,
}) => {
  const sale = await postCashSale(admin, await createStockedProduct(admin))
  await app.openAs(admin)

  await app.getText(/ – /).click()
  await app.pressButton(/^Today \d/)
  await app.pressButton(SALES_CHART)
  await app.pressButton('Sort by Net revenue')
  await app.pressButton(/:00, Net revenue \$10\.00/)

  await expect(app.getText(new RegExp(sale.number))).toBeVisible()
})

test('replaces the empty start with figures as soon as a sale is posted', async ({
  app,
  admin,
}) => {
  await app.openAs(admin)
  await expect(app.getText('No transactions yet')).toBeVisible()

  await postCashSale(admin, await createStockedProduct(admin))

  await expect(app.getText('$10.00')).toBeVisible()
})

test('shows a value during a drag across the chart, and stays on Home', async ({
  page,
  app,
  admin,
}) => {
  await postCashSale(admin, await createStockedProduct(admin))
  await app.openAs(admin)
  const chart = app.getButton(SALES_CHART)
  const { x, y, width, height } = await chart.boundingBox()

  await chart.hover()
  await page.mouse.down()
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 5 })
  await expect(chart).toContainText('Today$10.00')
  await page.mouse.up()

  await expect(chart).not.toContainText('Today')
  await expect(page).toHaveURL('/')
})
