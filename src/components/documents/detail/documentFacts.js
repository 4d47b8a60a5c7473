import { i18n } from '@/src/locales/i18n'
import { getDocumentTitle, getMoneyAccountName, isBetweenPosUnits } from '../documentLabels'

const t = i18n.getFixedT(null, 'documents')

const joinNames = (...names) => names.filter(Boolean).join(' · ')

export function getAmountLabel({ type, reason, direction }) {
  if (type !== 'payment' && type !== 'cash_adjustment') return t('detail.amount', { context: type })
  return t('detail.money', { context: reason === 'transfer' ? reason : direction })
}

function listEndpointFacts(document, source, destination) {
  const showsPos = isBetweenPosUnits(document)
  return [
    [t('fields.from'), joinNames(showsPos && document.posName, source)],
    [t('fields.to'), joinNames(showsPos && document.destinationPosName, destination)],
  ]
}

function listCashFacts(document) {
  const { reason, accountName, tenders, destinationMethod } = document
  if (reason !== 'transfer') {
    return [
      [t('fields.reason'), t('titles.cash_adjustment', { context: reason })],
      [t('fields.category'), accountName],
    ]
  }
  const method = tenders[0]?.method ?? 'cash'
  const destination = getMoneyAccountName(destinationMethod ?? method)
  return listEndpointFacts(document, getMoneyAccountName(method), destination)
}

function listTypeFacts(document, formatters) {
  const { type, reason, contactId, warehouseName, destinationWarehouseName } = document
  const warehouseFact = [t('fields.warehouse'), warehouseName]
  switch (type) {
    case 'sale':
    case 'sale_return':
      return [[t('codes:customer'), !contactId && t('titles.walkIn')], warehouseFact]
    case 'transfer':
      return listEndpointFacts(document, warehouseName, destinationWarehouseName)
    case 'manufacturing':
      return [warehouseFact, [t('fields.outputsTo'), destinationWarehouseName]]
    case 'adjustment':
      return [[t('fields.reason'), getDocumentTitle(document, formatters)], warehouseFact]
    case 'balance_adjustment':
      return [[t('fields.reason'), reason && t(`balanceAdjustment.reasons.${reason}`)]]
    case 'cash_adjustment':
      return listCashFacts(document)
    default:
      return [warehouseFact]
  }
}

/** The header fields that have a value, each as `{ label, value }`. */
export function listDocumentFacts(document, formatters) {
  return [
    [t('fields.date'), formatters.formatDay(document.date)],
    ...listTypeFacts(document, formatters),
    [t('codes:agent'), document.agentName],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }))
}
