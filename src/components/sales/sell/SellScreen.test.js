import { screen } from '@testing-library/react-native'
import { findByName } from '@/dev/testing/catalogRecords'
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  restartApp,
  submitText,
  typeText,
} from '@/dev/testing/renderApp'
import {
  addProduct,
  listCreatedDocuments,
  postCashSale,
  SEARCH_LABEL,
} from '@/dev/testing/saleSteps'
import { scanBarcode } from '@/dev/testing/scanBarcode'
import { ProductAvatar } from '@/src/components/common/Avatar'

// Every tile renders one avatar, so its calls count the tiles' renders.
jest.mock('@/src/components/common/Avatar', () => {
  const avatars = jest.requireActual('@/src/components/common/Avatar')
  return { ...avatars, ProductAvatar: jest.fn(avatars.ProductAvatar) }
})

test('a category hides the products of other categories', async () => {
  await renderApp('/sale')

  await pressButton('Bakery')

  expect(screen.getByText('Baguette')).toBeOnTheScreen()
  expect(screen.queryByText('Aged cheddar')).toBeNull()
})

test('a search covers every category', async () => {
  await renderApp('/sale')
  await pressButton('Bakery')

  await typeText(SEARCH_LABEL, 'duck')

  expect(screen.getByText('Duck pâté')).toBeOnTheScreen()
})

test('a search ignores accents', async () => {
  await renderApp('/sale')

  await typeText(SEARCH_LABEL, 'pate')

  expect(screen.getByText('Duck pâté')).toBeOnTheScreen()
})

test.each([
  ['80.000', '80 in stock'],
  ['2.000', '2 left'],
  ['0.000', 'No stock'],
])('a tile shows the stock quantity %s as "%s"', async (quantity, expectedLabel) => {
  await renderApp('/sale', {
    arrange({ api: { state } }) {
      state.stockQuantities[findByName(state.products, 'Baguette').id] = quantity
    },
  })

  const name = `Baguette, $3.20, ${expectedLabel}`
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})

test('adding a product re-renders only its own tile', async () => {
  await renderApp('/sale')
  await screen.findAllByText('100 in stock')
  await advanceTime(1000)
  ProductAvatar.mockClear()

  await pressButton(/^Baguette/)

  expect(ProductAvatar.mock.calls.map(([{ name }]) => name)).toEqual(['Baguette'])
})

test('a product sold by weight asks for its quantity', async () => {
  await renderApp('/sale')

  await pressButton(/^Aged cheddar/)
  await typeText('Quantity', '0,35')
  await pressButton('Add to cart')

  expect(getButton('Charge $8.09')).toBeOnTheScreen()
})

test('the camera adds the product with the scanned barcode', async () => {
  await renderApp('/sale')
  await pressButton('Scan a barcode')

  await scanBarcode('2000000000101')
  await pressButton('Done')

  expect(getButton('Charge $26.40')).toBeOnTheScreen()
})

test('Enter in the search field adds the product with that SKU', async () => {
  await renderApp('/sale')

  await submitText(SEARCH_LABEL, 'cof-101')

  expect(getButton('Charge $26.40')).toBeOnTheScreen()
})

test('choosing another POS reprices the cart', async () => {
  await renderApp('/sale')
  await addProduct('Sparkling water')

  await pressButton('Old Town')
  await pressButton(/Market Hall/)

  expect(getButton('Charge $2.20')).toBeOnTheScreen()
})

test('the chosen warehouse is used again after a restart', async () => {
  const firstLaunch = await renderApp('/sale')
  await pressButton('Old Town')
  await pressButton(/Back room/)

  const { api } = await restartApp(firstLaunch, '/sale')
  await addProduct('Baguette')
  await postCashSale()

  const warehouseId = findByName(api.state.posUnits[0].warehouses, 'Back room').id
  expect(listCreatedDocuments(api)).toMatchObject([{ warehouseId }])
})

test('an agent returns to the Sell tab after posting', async () => {
  const { getPathname } = await renderApp('/sell', { role: 'agent' })
  await addProduct('Baguette')

  await postCashSale()

  expect(getPathname()).toBe('/sell')
})

describe('with an empty catalog', () => {
  function arrange({ api }) {
    api.state.products = []
  }

  test('an admin can add or import products', async () => {
    await renderApp('/sale', { arrange })

    expect(await screen.findByRole('button', { name: 'Add product' })).toBeOnTheScreen()
    expect(getButton('Import')).toBeOnTheScreen()
  })

  test('a manager is told who adds products', async () => {
    await renderApp('/sale', { arrange, role: 'manager' })

    expect(await screen.findByText(/once an admin adds or imports them/)).toBeOnTheScreen()
  })
})
