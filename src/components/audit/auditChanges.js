import { Big } from 'big.js'
import { i18n } from '@/src/locales/i18n'
import { formatMonthName } from '@/src/utils/dateFormat'
import TYPES_BY_FIELD from './auditFields.json'

function formatLine(line, { formatMoney, formatQuantity }) {
  if (line.accountName) {
    const side = Big(line.debit).gt(0) ? 'debit' : 'credit'
    return i18n.t(`audit:lines.${side}`, {
      account: line.accountName,
      amount: formatMoney(line[side]),
    })
  }
  return i18n.t('audit:lines.product', {
    quantity: formatQuantity(line.quantity),
    product: line.productName,
    price: formatMoney(line.unitPrice),
  })
}

function formatItem(value, type, names, formatters) {
  switch (type) {
    case 'reference':
      return names[value] ?? i18n.t('audit:deletedRecord')
    case 'month':
      return formatMonthName(value)
    case 'importEntity':
      return i18n.t(`audit:importEntities.${value}`)
    case 'line':
      return formatLine(value, formatters)
    case 'tender':
      return `${i18n.t(`codes:${value.method}`)} ${formatters.formatMoney(value.amount)}`
    default:
      return formatters.formatValue(value, type)
  }
}

function isZero(value, type) {
  return (type === 'money' || type === 'percent') && Big(value ?? 0).eq(0)
}

/**
 * Returns `{ key, label, before, after }` in the user's words for each field that differs between
 * the event's snapshots. If it has only one snapshot, that is every field with a value.
 */
export function listChanges({ before, after, names }, formatters) {
  function formatField(value, type) {
    const texts = [value ?? []].flat().map((item) => formatItem(item, type, names, formatters))
    return texts.join('\n') || i18n.t('none')
  }

  function isChanged([key, type]) {
    const values = [before?.[key], after?.[key]]
    if (type === 'hidden' || values.every((value) => isZero(value, type))) return false
    const [oldJson, newJson] = values.map((value) => JSON.stringify(value ?? []))
    return oldJson !== newJson
  }

  return Object.entries(TYPES_BY_FIELD)
    .filter(isChanged)
    .map(([key, type]) => ({
      key,
      label: i18n.t(`audit:fields.${key}`),
      before: formatField(before?.[key], type),
      after: formatField(after?.[key], type),
    }))
}
