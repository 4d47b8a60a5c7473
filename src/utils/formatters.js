import { i18n } from '@/src/locales/i18n'
import { createDateFormatters } from './dateFormat'
import { createNumberFormatters } from './numberFormat'

const NO_VALUE = '—'

export function createFormatters(settings) {
  const numbers = createNumberFormatters(settings)
  const dates = createDateFormatters(settings)
  const formattersByType = {
    text: String,
    code: (value) => i18n.t(`codes:${value}`),
    money: numbers.formatMoney,
    quantity: numbers.formatQuantity,
    integer: numbers.formatQuantity,
    percent: numbers.formatPercent,
    hours: (value) => i18n.t('hours', { hours: numbers.formatAmount(value) }),
    boolean: (value) => i18n.t(value ? 'yes' : 'no'),
    date: dates.formatDate,
    datetime: dates.formatDateTime,
  }

  /** Formats a table cell or KPI by the server's `ValueType`. */
  function formatValue(value, type) {
    return value === null || value === undefined ? NO_VALUE : formattersByType[type](value)
  }

  return { ...numbers, ...dates, formatValue }
}
