/**
 * Field rules for form schemas, with the server's limits. A rule yields the value to send: text is
 * trimmed, a decimal is a canonical string, and an empty field is null. Add `.required()` to
 * refuse an empty field, or `.default(value)` to send another value for it.
 */
import Joi from 'joi'
import { isDecimalText, parseDecimal } from './money'

const MAX_PASSWORD_BYTES = 72

const optionalString = Joi.string().trim().empty(['', null]).default(null)

function defineDecimalRule({ decimalCount, max, allowsZero = true, allowsNegative = false }) {
  return optionalString.custom((text, helpers) => {
    if (!isDecimalText(text)) return helpers.error('decimal.base')
    const value = parseDecimal(text)
    if (!value.round(decimalCount).eq(value))
      return helpers.error('decimal.scale', { decimalCount })
    if (value.abs().gt(max)) return helpers.error('decimal.max', { max })
    if (value.lt(0) && !allowsNegative) return helpers.error('decimal.negative')
    if (value.eq(0) && !allowsZero) return helpers.error('decimal.zero')
    return value.toFixed()
  })
}

function validatePasswordSize(password, helpers) {
  const byteCount = new TextEncoder().encode(password).length
  return byteCount > MAX_PASSWORD_BYTES ? helpers.error('password.max') : password
}

const MONEY_LIMITS = { decimalCount: 2, max: '999999999999.99' }
const QUANTITY_LIMITS = { decimalCount: 3, max: '999999999.999' }

export const rules = {
  name: optionalString.max(200),
  shortText: optionalString.max(64),
  longText: optionalString.max(2000),
  email: optionalString.email({ tlds: false }),
  password: Joi.string().empty('').custom(validatePasswordSize),
  newPassword: Joi.string().empty('').min(8).custom(validatePasswordSize),
  /** An id, date or code that the user picks instead of typing. */
  selection: optionalString,
  money: defineDecimalRule(MONEY_LIMITS),
  positiveMoney: defineDecimalRule({ ...MONEY_LIMITS, allowsZero: false }),
  signedMoney: defineDecimalRule({ ...MONEY_LIMITS, allowsNegative: true }),
  quantity: defineDecimalRule(QUANTITY_LIMITS),
  positiveQuantity: defineDecimalRule({ ...QUANTITY_LIMITS, allowsZero: false }),
  percent: defineDecimalRule({ decimalCount: 4, max: '100' }),
}
