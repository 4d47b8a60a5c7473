import { Big } from 'big.js'
import { sumDecimals } from '@/src/utils/money'
import catalog from '../fixtures/catalog.json'
import stockLevels from '../fixtures/stockLevels.json'
import stockMovements from '../fixtures/stockMovements.json'
import { buildPage, defineResource, getRecord } from '../resources'

const { products, taxRates, priceOverrides, contacts } = catalog.reply
const NO_BALANCE = { balance: '0.00', posBalances: [] }
const deletionReply = { outcome: 'deleted' }
const productDefaults = {
  sku: null,
  barcode: null,
  category: null,
  unit: null,
  kind: 'good',
  cost: '0.00',
  taxRateId: null,
  reorderLevel: null,
  active: true,
}
const contactDefaults = {
  phone: null,
  email: null,
  taxNumber: null,
  agentId: null,
  active: true,
  ...NO_BALANCE,
}

const hasOpenBalance = (contact) => contact.balance !== NO_BALANCE.balance

/** A product that is missing from `state.stockQuantities` has never been in stock. */
function compareCountLine(state, { productId, quantity, ...line }) {
  const expectedQuantity = state.stockQuantities[productId] ?? '0.000'
  const unitCost = line.unitCost ?? getRecord(state.products, productId).cost
  const difference = Big(quantity).minus(expectedQuantity)
  return {
    productId,
    quantity,
    expectedQuantity,
    movedQuantity: '0.000',
    difference: difference.toFixed(3),
    isOpening: !(productId in state.stockQuantities),
    unitCost,
    value: difference.times(unitCost).toFixed(2),
  }
}

export const initialState = {
  products,
  taxRates,
  priceOverrides,
  contacts: contacts.map((contact) => ({ ...contact, ...NO_BALANCE })),
  statementLines: [],
  stockLevels: stockLevels.reply.items,
  stockMovements: stockMovements.reply.items,
  stockQuantities: Object.fromEntries(products.map((product) => [product.id, '100.000'])),
}

export const handlers = {
  ...defineResource('/products', 'products', { defaults: productDefaults, deletionReply }),
  ...defineResource('/contacts', 'contacts', { defaults: contactDefaults, deletionReply }),
  ...defineResource('/tax-rates', 'taxRates', { defaults: { active: true } }),
  ...defineResource('/price-overrides', 'priceOverrides', {}),
  'GET /catalog/changes': ({ state }) => ({
    products: state.products,
    taxRates: state.taxRates,
    priceOverrides: state.priceOverrides,
    contacts: state.contacts,
    removedIds: state.removedIds,
    revision: state.revision,
    hasMore: false,
  }),
  'GET /contacts': ({ state: { contacts: records }, query }) =>
    buildPage(query.hasBalance === 'true' ? records.filter(hasOpenBalance) : records, query),
  'GET /contacts/{id}/statement': ({ state, query }) => buildPage(state.statementLines, query),
  'GET /balances/summary'({ state, query }) {
    const { items } = buildPage(state.contacts.filter(hasOpenBalance), query)
    const balance = sumDecimals(items.map((contact) => contact.balance)).toFixed(2)
    return { balance, contactCount: items.length }
  },
  'GET /stock-levels': ({ state, query: { isLow, ...filters } }) =>
    buildPage(state.stockLevels, isLow === 'true' ? { ...filters, isLow } : filters),
  'GET /stock-levels/summary'({ state, query }) {
    const { items } = buildPage(state.stockLevels, query)
    return {
      value: sumDecimals(items.map((level) => level.value)).toFixed(2),
      lowStockCount: items.filter((level) => level.isLow).length,
    }
  },
  'GET /stock-levels/quantities': ({ state }) => ({
    quantities: state.stockQuantities,
    revision: 1,
  }),
  'POST /stock-counts/preview': ({ state, body }) => ({
    lines: body.lines.map((line) => compareCountLine(state, line)),
  }),
  'POST /stock-counts': ({ state }) => ({ documentId: state.documents[0].id }),
  'GET /stock-movements': ({ state, query }) => buildPage(state.stockMovements, query),
}
