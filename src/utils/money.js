import { Big } from 'big.js'

/** Rounds to 2 decimal places, halves away from zero. */
export function roundMoney(amount) {
  return Big(amount).round(2, Big.roundHalfUp)
}

export function sumDecimals(values) {
  return values.reduce((sum, value) => sum.plus(value), Big(0))
}

export function isDecimalText(text) {
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text)
}

/** Parses what a decimal field holds. Empty or unfinished text, such as "-", is 0. */
export function parseDecimal(text) {
  return Big(isDecimalText(text) ? text : 0)
}
