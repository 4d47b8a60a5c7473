import { Big } from 'big.js'

const MINUS_SIGN = '−'
const NO_BREAK_SPACE = '\u00a0'
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
]

const getPlusSign = (value) => (Big(value).gt(0) ? '+' : '')

function getCurrencySymbol(currency) {
  const formattedZero = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0)
  return formattedZero.replace(/\s*0(\.0+)?/, '')
}

/** Formats decimal strings digit by digit: `Intl.NumberFormat` would convert them to floats. */
export function createNumberFormatters({ currency, decimalSeparator, groupSeparator }) {
  const currencySymbol = getCurrencySymbol(currency)
  const moneyPrefix = currencySymbol.replace(/[A-Z]$/, `$&${NO_BREAK_SPACE}`)

  /** Without `decimalCount`, trailing zeros are dropped. */
  function formatDecimal(value, { decimalCount, prefix = '', suffix = '' } = {}) {
    const rounded = Big(value).round(decimalCount ?? 4)
    const [integer, fraction] = rounded.abs().toFixed(decimalCount).split('.')
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator)
    const digits = fraction ? groupedInteger + decimalSeparator + fraction : groupedInteger
    return (rounded.lt(0) ? MINUS_SIGN : '') + prefix + digits + suffix
  }

  function formatCompact(value, prefix) {
    const rounded = Big(value).prec(3)
    const { size = 1, suffix } = COMPACT_UNITS.find((unit) => rounded.abs().gte(unit.size)) ?? {}
    const hasCents = Boolean(prefix) && size === 1 && !rounded.round().eq(rounded)
    if (hasCents) return formatDecimal(value, { prefix, decimalCount: 2 })
    return formatDecimal(rounded.div(size), { prefix, suffix })
  }

  /** $1,234.50 */
  const formatMoney = (value) => formatDecimal(value, { decimalCount: 2, prefix: moneyPrefix })
  /** 1,284 or, with a unit, 18.4 kg */
  const formatQuantity = (value, unit) => formatDecimal(value, { suffix: unit ? ` ${unit}` : '' })

  return {
    currencySymbol,
    decimalSeparator,
    formatMoney,
    formatSignedMoney: (value) => getPlusSign(value) + formatMoney(value),
    /** 1,234.50 */
    formatAmount: (value) => formatDecimal(value, { decimalCount: 2 }),
    /** $86.4k */
    formatCompactMoney: (value) => formatCompact(value, moneyPrefix),
    formatCompactNumber: (value) => formatCompact(value),
    formatQuantity,
    formatSignedQuantity: (value, unit) => getPlusSign(value) + formatQuantity(value, unit),
    formatPercent: (value, decimalCount) => formatDecimal(value, { decimalCount, suffix: '%' }),
  }
}
