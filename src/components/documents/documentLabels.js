import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'
import { isReturnType } from './documentTypes'

const t = i18n.getFixedT(null, 'documents')

export function isBetweenPosUnits({ posId, destinationPosId }) {
  return Boolean(destinationPosId) && destinationPosId !== posId
}

/** Names where money of a tender `method` is held. Cards and transfers share the bank. */
export function getMoneyAccountName(method) {
  return t(method === 'cash' ? 'cash.drawer' : 'cash.bank')
}

function getTransferTitle(document) {
  const [source, destination] = isBetweenPosUnits(document)
    ? [document.posName, document.destinationPosName]
    : [document.warehouseName, document.destinationWarehouseName]
  return destination ? t('titles.transfer', { source, destination }) : t('codes:transfer')
}

function getCashAdjustmentTitle(document) {
  const { reason, accountName, destinationPosName, destinationMethod } = document
  if (reason !== 'transfer') return accountName ?? t('titles.cash_adjustment', { context: reason })
  if (isBetweenPosUnits(document)) return t('titles.moneySent', { name: destinationPosName })
  return t(destinationMethod === 'cash' ? 'titles.withdrawal' : 'titles.deposit')
}

function getManufacturingTitle({ lineSummary, lines }, { formatQuantity }) {
  const output = lineSummary ?? lines?.find((line) => line.direction === 'in')
  if (!output) return t('codes:manufacturing')
  return `${formatQuantity(output.quantity)} × ${output.productName}`
}

/** Names a document, or its summary, by its contact or by what it moved. */
export function getDocumentTitle(document, formatters) {
  switch (document.type) {
    case 'sale':
      return document.contactName ?? t('titles.walkIn')
    case 'sale_return':
      // The server copies a return's contact from the original, so an unsynced one has none yet.
      return document.contactName ?? t(document.isUnsynced ? 'codes:sale_return' : 'titles.walkIn')
    case 'transfer':
      return getTransferTitle(document)
    case 'adjustment':
      return t('titles.adjustment', { context: document.reason })
    case 'manufacturing':
      return getManufacturingTitle(document, formatters)
    case 'cash_adjustment':
      return getCashAdjustmentTitle(document)
    default:
      return document.contactName ?? t(`codes:${document.type}`)
  }
}

/** The total, negative for a return and for money that leaves the business. */
export function getSignedTotal({ type, direction, reason, total }) {
  const isNegative = isReturnType(type) || (direction === 'out' && reason !== 'transfer')
  return isNegative ? Big(total).neg().toFixed(2) : total
}
