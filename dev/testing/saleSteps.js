/** Steps that the screen tests of selling and syncing share. */
import { advanceTime, pressButton, renderApp, typeText } from './renderApp'

export const SEARCH_LABEL = 'Name, SKU or barcode'
export const SALE_POST_ROUTE = 'POST /documents/post'

export const listCreatedDocuments = (api) =>
  ['POST /documents', SALE_POST_ROUTE].flatMap((route) => api.listBodies(route))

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
