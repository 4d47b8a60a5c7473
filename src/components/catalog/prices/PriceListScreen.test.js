import { screen } from '@testing-library/react-native'
import { getContactId, getProductId } from '@/dev/testing/catalogRecords'
import { pressButton, renderApp, typeText } from '@/dev/testing/renderApp'

const LIST_URL = `/catalog/price-list?scope=customer&scopeId=${getContactId('Café Lumen')}`

test('starts a price list for a chosen store', async () => {
  await renderApp('/catalog')
  await pressButton('Price lists', 'tab')
  await pressButton('New price list')
  await pressButton('Store', 'tab')

  await pressButton('Riverside')

  expect(screen.getByText('A price here applies to every sale in Riverside.')).toBeOnTheScreen()
})

test('lists an added price with its discount from the base price', async () => {
  await renderApp(LIST_URL)
  await pressButton('Add price')
  await pressButton('Product: Choose')
  await pressButton(/Almond tart/)
  await typeText('Price', '13.50')

  await pressButton('Save')

  expect(await screen.findByText('25% off')).toBeOnTheScreen()
})

test('adds an agent price from the product', async () => {
  await renderApp(`/catalog/products/${getProductId('Almond tart')}`)
  await pressButton(/Add price/)
  await pressButton('Agent, customer or store: Choose')
  await pressButton('Agent', 'tab')
  await pressButton('Amara Okafor')
  await typeText('Price', '17')

  await pressButton('Save')

  expect(await screen.findByRole('button', { name: /Amara Okafor/ })).toHaveTextContent(/\$17\.00/)
})

test('keeps the current price when a change is scheduled', async () => {
  await renderApp(LIST_URL)
  await pressButton(/Espresso beans/)
  await pressButton('Schedule a change')
  await typeText('Price', '23')

  await pressButton('Save')

  expect(await screen.findByText(/Starts 16 Mar/)).toBeOnTheScreen()
  expect(screen.getByText('$22.00')).toBeOnTheScreen()
})

test('warns about a price below the cost', async () => {
  await renderApp(LIST_URL)
  await pressButton(/Espresso beans/)

  await typeText('Price', '2.20')

  expect(screen.getByText('Before tax, this price is below the $14.20 cost.')).toBeOnTheScreen()
})

test('shows a duplicate start date beside its field', async () => {
  const { api } = await renderApp(LIST_URL)
  api.refuseRoute('PATCH /price-overrides/{id}', 409, 'duplicate_value', { field: 'validFrom' })
  await pressButton(/Espresso beans/)

  await pressButton('Save')

  expect(screen.getByText(/already has a price for the product/)).toBeOnTheScreen()
})

test('removes a price after confirmation', async () => {
  await renderApp(LIST_URL)
  await pressButton(/Espresso beans/)
  await pressButton('Remove price')

  await pressButton('Remove')

  expect(screen.queryByText('Espresso beans 1 kg')).toBeNull()
})

test('opens the product instead of the editor for a manager', async () => {
  const { getPathname } = await renderApp(LIST_URL, { role: 'manager' })

  await pressButton(/Espresso beans/)

  expect(getPathname()).toBe(`/catalog/products/${getProductId('Espresso beans 1 kg')}`)
})
