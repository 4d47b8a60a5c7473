/** Arranges documents in the fake API, and drives the parts that the editors share. */
import session from '../fake-api/fixtures/session.json'
import { buildFakeDocument } from '../fake-api/routes/documents'
import { findByName, getProductId } from './catalogRecords'
import { pressButton, renderApp, TEST_TIME, typeText } from './renderApp'

export const DOCUMENT_ID = '00000000-0000-4000-8000-000000000001'
export const [OLD_TOWN, RIVERSIDE] = session.reply.posUnits
export const [SHOP_FLOOR_ID, BACK_ROOM_ID] = OLD_TOWN.warehouseIds

export function buildLine(productName, quantity, fields) {
  return { productId: getProductId(productName), quantity, ...fields }
}

/** Adds a draft with `DOCUMENT_ID` in Old Town's shop floor, and returns it. */
export function addDraft({ state }, content) {
  const location = { posId: OLD_TOWN.id, warehouseId: SHOP_FLOOR_ID }
  const draft = buildFakeDocument(state, { id: DOCUMENT_ID, ...location, ...content })
  state.documents.unshift(draft)
  return draft
}

export function addPostedDocument(api, content) {
  const posting = { number: 'OT-1', postedAt: TEST_TIME, postedByName: 'Jonas Berg' }
  return addDraft(api, { status: 'posted', ...posting, ...content })
}

export function setBalance({ state }, contactName, balance, pos = OLD_TOWN) {
  const contact = findByName(state.contacts, contactName)
  Object.assign(contact, { balance, posBalances: [{ posId: pos.id, balance }] })
}

export function refuseForShortage(api, route, productName, availableQuantity) {
  const warehouse = { warehouseId: SHOP_FLOOR_ID, warehouseName: 'Shop floor' }
  const productId = getProductId(productName)
  const shortages = [{ productId, productName, availableQuantity, ...warehouse }]
  api.refuseRoute(route, 409, 'insufficient_stock', { shortages })
}

export function renderEditor(params, options) {
  return renderApp(`/documents/edit?${new URLSearchParams(params)}`, options)
}

/** Picks a product and leaves its line's sheet open. */
export async function pickProduct(name, buttonLabel = 'Add item') {
  await pressButton(buttonLabel)
  await typeText('Name, SKU or barcode', name)
  await pressButton(new RegExp(name))
}

export function getSavedContent(api) {
  const requests = [
    ...api.listRequests('POST /documents'),
    ...api.listRequests('PUT /documents/{id}'),
  ]
  return requests.at(-1).body
}
