/** Builds and checks a draft's `content`: the body of POST /documents without its id. */
import { Big } from 'big.js'
import { isReturnType, isTradeType } from '../documentTypes'
import { sumTenders } from './tenders'

const COPIED_FIELDS = [
  'type',
  'posId',
  'note',
  'reason',
  'direction',
  'warehouseId',
  'contactId',
  'agentId',
  'originalDocumentId',
  'accountId',
  'destinationPosId',
  'destinationWarehouseId',
  'destinationMethod',
  'amount',
]

const REQUIRED_FIELDS_BY_TYPE = {
  purchase: ['contactId', 'lines'],
  sale_return: ['lines'],
  purchase_return: ['lines'],
  transfer: ['destinationPosId', 'lines'],
  adjustment: ['lines'],
  manufacturing: [],
  payment: ['contactId', 'tenders'],
  balance_adjustment: ['contactId', 'amount'],
  cash_adjustment: ['tenders'],
}

/** `productId` adds a first line and `amount` a cash tender. Other parameters are header fields. */
export function buildNewContent({ originalId, productId, amount, ...fields }) {
  return {
    ...fields,
    originalDocumentId: originalId,
    lines: productId ? [{ productId, quantity: '1' }] : [],
    tenders: amount ? [{ method: 'cash', amount }] : [],
  }
}

function readLineContent(type, line) {
  const quantity = Big(line.quantity).toFixed()
  if (isReturnType(type)) return { originalLineId: line.originalLineId, quantity }
  const hasOwnPrice = type === 'purchase' || line.priceSource === 'manual'
  return {
    productId: line.productId,
    quantity,
    direction: line.direction,
    unitPrice: hasOwnPrice ? line.unitPrice : null,
    discountPercent: Big(line.discountPercent).toFixed(),
    ...(line.isTaxManual && { taxRateId: line.taxRateId }),
  }
}

/** @param {import('@/src/api/types').Schemas['DocumentResponse']} document */
export function readDraftContent(document) {
  return {
    ...Object.fromEntries(COPIED_FIELDS.map((name) => [name, document[name]])),
    date: document.isDateManual ? document.date : null,
    fixedDiscount: Big(document.fixedDiscount).eq(0) ? null : document.fixedDiscount,
    lines: document.lines.map((line) => readLineContent(document.type, line)),
    tenders: document.tenders.map(({ method, amount }) => ({ method, amount })),
  }
}

/** Omits what belongs to one occasion: the date, note, agent, and a purchase's payment. */
export function buildDuplicateContent(document) {
  const content = { ...readDraftContent(document), date: null, note: null, agentId: null }
  return isTradeType(document.type) ? { ...content, tenders: [] } : content
}

function findTenderErrorCode({ tenders }, { total, requiresFullPayment }) {
  const unpaidAmount = Big(total).minus(sumTenders(tenders))
  if (unpaidAmount.lt(0)) return 'tenders_exceed_total'
  return requiresFullPayment && unpaidAmount.gt(0) ? 'payment_incomplete' : undefined
}

/**
 * Returns error codes by field for what a draft may lack and a posted document may not. The server
 * would report them one at a time, and only after it has saved the incomplete draft.
 */
export function findPostingErrors(content, settlement) {
  const { type, reason, lines } = content
  const requiredFields = [...REQUIRED_FIELDS_BY_TYPE[type]]
  if (reason === 'expense') requiredFields.push('accountId')
  const missingFields = requiredFields.filter((name) => !content[name]?.length)
  const errors = Object.fromEntries(missingFields.map((name) => [name, 'field_required']))

  if (type === 'manufacturing' && new Set(lines.map((line) => line.direction)).size < 2) {
    errors.lines = 'input_and_output_required'
  }
  const tenderErrorCode = isTradeType(type) && findTenderErrorCode(content, settlement)
  if (tenderErrorCode) errors.tenders = tenderErrorCode
  return errors
}
