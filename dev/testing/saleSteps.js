/** Steps that the screen tests of selling and syncing share. */
import { act, screen } from '@testing-library/react-native'
import { advanceTime, pressButton, renderApp, typeText } from './renderApp'

export const SEARCH_LABEL = 'Name, SKU or barcode'

export const getButton = (name) => screen.getByRole('button', { name })
export const findNamed = (records, name) => records.find((record) => record.name === name)
export const listCreatedDocuments = (api) =>
  api.listRequests('POST /documents').map((request) => request.body)

export async function addProduct(name) {
  await typeText(SEARCH_LABEL, name)
  await pressButton(new RegExp(`^${name}`))
}

/** Opens the cart with one "Espresso beans 1 kg", which costs 24.00 plus 10% tax. */
export async function renderCart(options) {
  const view = await renderApp('/sale', options)
  await addProduct('Espresso beans')
  await pressButton('Cart, 1 item')
  return view
}

export async function chooseCustomer(name) {
  await pressButton(/Walk-in customer/)
  await pressButton(new RegExp(name))
}

export async function postCashSale() {
  await pressButton(/^Charge/)
  await pressButton('Post sale')
  await advanceTime(50)
}

export async function setIsOnline(services, isOnline) {
  act(() => services.connectivity.setIsOnline(isOnline))
  await advanceTime(50)
}

/** Ends the app and starts it again on the same phone storage, with a new fake API. */
export function restartApp({ services, unmount }, url, options) {
  unmount()
  return renderApp(url, { keyValueStore: services.keyValueStore, ...options })
}
