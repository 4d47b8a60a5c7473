import { Big } from 'big.js'
import Joi from 'joi'
import { parseDecimal, sumDecimals } from '@/src/utils/money'
import { rules } from '@/src/utils/validation'

export const MIN_LINE_COUNT = 2
export const MAX_LINE_COUNT = 200
export const EMPTY_LINE = { accountId: '', debit: '', credit: '' }

export const entrySchema = Joi.object({
  memo: rules.name.required(),
  date: rules.selection.required(),
  posId: rules.selection,
  lines: Joi.array().items(
    Joi.object({
      accountId: rules.selection.required(),
      debit: rules.money.default('0'),
      credit: rules.money.default('0'),
    }),
  ),
})

/** Sums the lines of the form as typed. `difference` is positive when debits exceed credits. */
export function calculateEntryTotals(lines) {
  const debit = sumDecimals(lines.map((line) => parseDecimal(line.debit)))
  const credit = sumDecimals(lines.map((line) => parseDecimal(line.credit)))
  return { debit, credit, difference: debit.minus(credit) }
}

/** Returns a new line with the amount that would balance `lines`. */
export function buildBalancingLine(lines) {
  const { difference } = calculateEntryTotals(lines)
  if (difference.eq(0)) return EMPTY_LINE
  return { ...EMPTY_LINE, [difference.gt(0) ? 'credit' : 'debit']: difference.abs().toFixed(2) }
}

export function toFormLine({ accountId, debit, credit }) {
  return { ...EMPTY_LINE, accountId, ...(Big(debit).gt(0) ? { debit } : { credit }) }
}
