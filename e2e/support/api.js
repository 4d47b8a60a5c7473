import { randomUUID } from 'node:crypto'
import { API_URL } from './addresses'

export const PASSWORD = randomUUID()
export const generateEmail = () => `${randomUUID()}@example.com`

/** Calls the real API as the member of `login`, to arrange data and to read results. */
export function createClient(login) {
  async function sendRequest(method, route, body) {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${login?.token}` }
    const response = await fetch(API_URL + route, { method, headers, body: JSON.stringify(body) })
    if (!response.ok)
      throw new Error(`${method} ${route} returned ${response.status}: ${await response.text()}`)
    return response.status === 204 ? undefined : response.json()
  }

  return {
    login,
    posId: login?.posUnits[0].id,
    warehouseId: login?.posUnits[0].warehouseIds[0],
    get: (route, query) => sendRequest('GET', `${route}?${new URLSearchParams(query)}`),
    post: (route, body = {}) => sendRequest('POST', route, body),
    put: (route, body) => sendRequest('PUT', route, body),
    patch: (route, body) => sendRequest('PATCH', route, body),
    delete: (route) => sendRequest('DELETE', route),
  }
}

async function createAccount(route, fields) {
  return createClient(
    await createClient().post(route, { email: generateEmail(), password: PASSWORD, ...fields }),
  )
}

export function registerBusiness() {
  const business = { name: 'Harbor Provisions', currency: 'USD', timeZone: 'UTC' }
  return createAccount('/auth/register', { displayName: 'Nora Whitfield', business })
}

export async function createMember(
  admin,
  role,
  { posIds = [admin.posId], displayName = 'Jonas Berg' } = {},
) {
  const { code } = await admin.post('/invites', { role, posIds })
  return createAccount('/auth/invite/accept', { code, displayName })
}

export function enableFinancialMode(admin) {
  return admin.put('/business/financial-mode', { enabled: true })
}

export function createCustomer(admin, fields) {
  return admin.post('/contacts', { type: 'customer', name: 'Café Lumen', ...fields })
}

export function createSupplier(admin) {
  return admin.post('/contacts', { type: 'supplier', name: 'Terra Imports' })
}

export async function postDocument(client, content) {
  const draft = await client.post('/documents', { posId: client.posId, ...content })
  return client.post(`/documents/${draft.id}/post`)
}

/** Creates a product with opening stock at a unit cost of `cost`. Other fields go to the product. */
export async function createStockedProduct(
  admin,
  { quantity = '100', posId = admin.posId, ...fields } = {},
) {
  const product = await admin.post('/products', {
    name: 'Espresso beans',
    basePrice: '10.00',
    cost: '4.00',
    ...fields,
  })
  const lines = [{ productId: product.id, quantity, direction: 'in' }]
  await postDocument(admin, { type: 'adjustment', reason: 'opening', posId, lines })
  return product
}

/** Sells one untaxed unit for cash. */
export function postCashSale(client, product, content) {
  const lines = [{ productId: product.id, quantity: '1' }]
  const tenders = [{ method: 'cash', amount: product.basePrice }]
  return postDocument(client, { type: 'sale', lines, tenders, ...content })
}

export async function getStock(client, product, warehouseId = client.warehouseId) {
  const { items } = await client.get('/stock-levels', { productId: product.id, warehouseId })
  return { quantity: items[0].quantity, value: items[0].value }
}

export async function getBalance(client, contact) {
  return (await client.get(`/contacts/${contact.id}`)).balance
}

export async function listSales(client) {
  return (await client.get('/documents', { type: 'sale' })).items
}
