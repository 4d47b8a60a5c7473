import { Big } from 'big.js'
import { sumDecimals } from '@/src/utils/money'
import documents from '../fixtures/documents.json'
import { buildPage, getRecord } from '../resources'

const DOCUMENT_DEFAULTS = {
  number: null,
  note: null,
  reason: null,
  direction: null,
  amount: null,
  postedAt: null,
  postedByName: null,
  cancelledAt: null,
  cancelledByName: null,
  cancellationNote: null,
  warehouseId: null,
  warehouseName: null,
  contactId: null,
  agentId: null,
  agentName: null,
  accountId: null,
  accountName: null,
  destinationPosId: null,
  destinationPosName: null,
  destinationMethod: null,
  destinationWarehouseId: null,
  destinationWarehouseName: null,
  originalDocumentId: null,
  originalDocument: null,
  lineSummary: null,
  createdByName: 'Nora Whitfield',
  isDateManual: false,
  pricesIncludeTax: false,
  fixedDiscount: '0.00',
  tenderTotal: '0.00',
  totalCost: '0.00',
  returns: [],
  lines: [],
  tenders: [],
}

const buildAmounts = (total) => ({
  subtotal: total.toFixed(2),
  discount: '0.00',
  tax: '0.00',
  total: total.toFixed(2),
})

function buildLine(state, content) {
  const originalLine = state.documents
    .flatMap(({ lines }) => lines)
    .find(({ id }) => id === content.originalLineId)
  const product = getRecord(state.products, originalLine?.productId ?? content.productId)
  const unitPrice = content.unitPrice ?? product.basePrice
  return {
    direction: null,
    originalLineId: null,
    discountPercent: '0.00',
    taxRateId: null,
    ...content,
    ...buildAmounts(Big(unitPrice).times(content.quantity)),
    id: crypto.randomUUID(),
    productId: product.id,
    productName: product.name,
    productKind: product.kind,
    unit: product.unit,
    unitPrice,
    priceSource: content.unitPrice ? 'manual' : 'base',
    taxPercent: '0.00',
    isTaxManual: 'taxRateId' in content,
    returnedQuantity: '0.000',
    returnedTotal: '0.00',
    totalCost: '0.00',
  }
}

/** Echoes a request as a draft. Its total is quantity times price, with no discount or tax. */
export function buildFakeDocument(state, { lines: lineContents = [], tenders = [], ...content }) {
  const lines = lineContents.map((line) => buildLine(state, line))
  const tenderTotal = sumDecimals(tenders.map((tender) => tender.amount))
  const total =
    lines.length > 0
      ? sumDecimals(lines.map((line) => line.total))
      : Big(content.amount ?? tenderTotal)
  const pos = state.posUnits.find(({ id }) => id === content.posId) ?? state.posUnits[0]
  const recordedAt = new Date().toISOString()
  return {
    ...DOCUMENT_DEFAULTS,
    ...buildAmounts(total),
    id: crypto.randomUUID(),
    status: 'draft',
    ...content,
    version: (content.version ?? 0) + 1,
    date: content.date ?? recordedAt.slice(0, 10),
    posId: pos.id,
    posName: pos.name,
    warehouseName: pos.warehouses.find(({ id }) => id === content.warehouseId)?.name ?? null,
    contactName: state.contacts.find(({ id }) => id === content.contactId)?.name ?? null,
    createdBy: state.member.id,
    recordedAt,
    lines,
    tenders: tenders.map((tender) => ({ receivedAmount: null, ...tender })),
    tenderTotal: tenderTotal.toFixed(2),
  }
}

const changeDocument = ({ state, path }, fields) =>
  Object.assign(getRecord(state.documents, path.id), fields)

export const initialState = {
  documents: documents.reply.items.map((summary) => ({ ...DOCUMENT_DEFAULTS, ...summary })),
}

export const handlers = {
  'GET /documents': ({ state, query }) => buildPage(state.documents, query),
  'POST /documents'({ state, body }) {
    state.documents.unshift(buildFakeDocument(state, body))
    return state.documents[0]
  },
  'POST /documents/post'({ state, body }) {
    const { id } = handlers['POST /documents']({ state, body })
    return handlers['POST /documents/{id}/post']({ state, path: { id } })
  },
  'GET /documents/{id}': ({ state, path }) => getRecord(state.documents, path.id),
  'PUT /documents/{id}': ({ state, path, body }) =>
    changeDocument({ state, path }, buildFakeDocument(state, { ...body, id: path.id })),
  'DELETE /documents/{id}'({ state, path }) {
    state.documents = state.documents.filter(({ id }) => id !== path.id)
  },
  'POST /documents/{id}/post': (request) =>
    changeDocument(request, {
      status: 'posted',
      number: `FAKE-${request.state.documents.length}`,
      postedAt: new Date().toISOString(),
      postedByName: request.state.member.displayName,
    }),
  'POST /documents/{id}/cancel': (request) =>
    changeDocument(request, {
      status: 'cancelled',
      cancelledAt: new Date().toISOString(),
      cancelledByName: request.state.member.displayName,
      ...request.body,
    }),
}
