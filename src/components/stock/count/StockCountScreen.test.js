import { screen } from '@testing-library/react-native'
import { openFakeWebSocket } from '@/dev/services/fakeWebSocket'
import { findByName, getProductId } from '@/dev/testing/catalogRecords'
import { advanceTime, pressButton, renderApp, typeText } from '@/dev/testing/renderApp'
import { scanBarcode } from '@/dev/testing/scanBarcode'
import { createMemberStorage } from '@/src/offline/storage'

const CHEDDAR_ID = getProductId('Aged cheddar')
const TART_ID = getProductId('Almond tart')

async function countProduct(name, quantity) {
  await pressButton(name)
  await typeText('On the shelf', quantity)
  await pressButton('Done')
}

async function postCount() {
  await pressButton('Review')
  await pressButton('Post count')
}

const listPostedLines = (api) => api.listRequests('POST /stock-counts')[0].body.lines

test('posts the quantities that were entered in sequence with Next product', async () => {
  const { api } = await renderApp('/stock/count')
  await pressButton('Aged cheddar')
  await typeText('On the shelf', '97,5')
  await pressButton('Next product')
  await pressButton('None left')
  await pressButton('Done')

  await postCount()

  expect(listPostedLines(api)).toMatchObject([
    { productId: CHEDDAR_ID, quantity: '97.5' },
    { productId: TART_ID, quantity: '0' },
  ])
})

test('sends the time that has passed since a product was counted', async () => {
  const { api } = await renderApp('/stock/count')
  await countProduct('Almond tart', '7')
  await advanceTime(60_000)

  await postCount()

  expect(Math.round(listPostedLines(api)[0].elapsedMs / 60_000)).toBe(1)
})

test('counts one piece for each scan', async () => {
  const { api } = await renderApp('/stock/count')
  await pressButton('Scan')
  await scanBarcode('2000000000116')
  await scanBarcode('2000000000116')
  await pressButton('Done')

  await postCount()

  expect(listPostedLines(api)).toMatchObject([{ productId: TART_ID, quantity: '2' }])
})

test('asks for the quantity of a scanned product that has a unit', async () => {
  await renderApp('/stock/count')
  await pressButton('Scan')

  await scanBarcode('2000000000132')

  expect(screen.getByLabelText('On the shelf')).toHaveDisplayValue('')
})

test('keeps a counted quantity when its sheet is closed without typing', async () => {
  await renderApp('/stock/count')
  await countProduct('Almond tart', '7')

  await countProduct('Almond tart', '')

  expect(screen.getByText('7')).toBeOnTheScreen()
})

test('clears a product that was counted by mistake', async () => {
  await renderApp('/stock/count')
  await countProduct('Almond tart', '7')
  await pressButton('Almond tart')

  await pressButton('Mark as not counted')

  expect(screen.getByText('0 of 58')).toBeOnTheScreen()
})

test('rejects a negative quantity', async () => {
  await renderApp('/stock/count')

  await countProduct('Almond tart', '-1')

  expect(screen.getByText('This can’t be negative.')).toBeOnTheScreen()
})

test('resumes an unfinished count in its warehouse after a restart', async () => {
  const { services, unmount } = await renderApp('/stock/count')
  await pressButton('Old Town · Shop floor')
  await pressButton('Old Town · Back room')
  await countProduct('Almond tart', '7')
  unmount()

  await renderApp('/stock/count', { keyValueStore: services.keyValueStore })

  expect(await screen.findByText('Old Town · Back room')).toBeOnTheScreen()
  expect(screen.getByText('1 of 58')).toBeOnTheScreen()
})

test('shows each difference with its value', async () => {
  await renderApp('/stock/count')
  await countProduct('Almond tart', '98')

  await pressButton('Review')

  const row = await screen.findByRole('button', { name: 'Counted 98, expected 100' })
  expect(row).toHaveTextContent(/−2−\$19\.00/)
})

test('asks for the unit cost of a first count before posting', async () => {
  function arrange({ api }) {
    delete api.state.stockQuantities[TART_ID]
    findByName(api.state.products, 'Almond tart').cost = '0.00'
  }
  const { api } = await renderApp('/stock/count', { arrange })
  await countProduct('Almond tart', '6')
  await pressButton('Review')
  await pressButton('Enter the unit cost')
  await typeText('Unit cost', '2.50')
  await pressButton('Save')

  await pressButton('Post count')

  expect(listPostedLines(api)).toMatchObject([{ quantity: '6', unitCost: '2.5' }])
})

test('posts 501 differences in two requests', async () => {
  function arrange({ api: { state }, services }) {
    const [template] = state.products
    state.products = Array.from({ length: 501 }, () => ({ ...template, id: crypto.randomUUID() }))
    const entries = state.products.map(({ id }) => [
      id,
      { productId: id, quantity: '1', countedAt: Date.now() },
    ])
    const storage = createMemberStorage(services.keyValueStore, state.member.id)
    storage.write(`stockCount:${state.posUnits[0].warehouseIds[0]}`, Object.fromEntries(entries))
  }
  const { api } = await renderApp('/stock/count', { arrange })

  await postCount()

  const requests = api.listRequests('POST /stock-counts')
  expect(requests.map(({ body }) => body.lines.length)).toEqual([500, 1])
})

test('finishes a count without differences and posts nothing', async () => {
  const { api } = await renderApp('/stock/count')
  await countProduct('Almond tart', '100')
  await pressButton('Review')

  await pressButton('Finish count')

  expect(screen.getByText('Count finished. Everything matches.')).toBeOnTheScreen()
  expect(api.listRequests('POST /stock-counts')).toEqual([])
})

test('removes a product that is deactivated during the review', async () => {
  const socket = openFakeWebSocket()
  const { api } = await renderApp('/stock/count', { openWebSocket: () => socket })
  await countProduct('Almond tart', '98')
  await countProduct('Aged cheddar', '97')
  await pressButton('Review')
  findByName(api.state.products, 'Almond tart').active = false
  api.state.revision += 1

  socket.onmessage({ data: JSON.stringify({ entity: 'product' }) })
  await advanceTime(2000)

  expect(screen.getByText(/^Counted \d+, /)).toHaveTextContent('Counted 97, expected 100')
})

test('keeps the count when posting fails', async () => {
  const { api } = await renderApp('/stock/count')
  api.disconnectRoute('POST /stock-counts')
  await countProduct('Almond tart', '98')

  await postCount()

  expect(screen.getByText(/The server can’t be reached/)).toBeOnTheScreen()
  expect(screen.getByText('Counted 98, expected 100')).toBeOnTheScreen()
})

test('starts empty after a count is posted', async () => {
  await renderApp('/stock')
  await pressButton('Count stock')
  await countProduct('Almond tart', '98')
  await postCount()

  await pressButton('Count stock')

  expect(screen.getByText('0 of 58')).toBeOnTheScreen()
})
