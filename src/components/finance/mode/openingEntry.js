import { parseDecimal, sumDecimals } from '@/src/utils/money'

/** The figures that the admin may change. The others must equal the operational records. */
export const CONFIRMED_KEYS = ['cash', 'bank', 'taxPayable']

// 1 for an asset, -1 for a liability.
const SIGNS_BY_KEY = {
  cash: 1,
  bank: 1,
  receivable: 1,
  inventory: 1,
  payable: -1,
  taxPayable: -1,
  wagesPayable: -1,
}

/** Returns the `{ key, debit, credit }` lines that bring a POS from `booked` to `targets`. */
export function buildOpeningLines(booked, targets) {
  const netDebits = Object.entries(SIGNS_BY_KEY).map(([key, sign]) => [
    key,
    parseDecimal(targets[key]).minus(booked[key]).times(sign),
  ])
  const equity = sumDecimals(netDebits.map(([, amount]) => amount))
  return [...netDebits, ['openingEquity', equity.neg()]]
    .filter(([, amount]) => !amount.eq(0))
    .map(([key, amount]) => ({
      key,
      debit: amount.gt(0) ? amount.toFixed(2) : '0.00',
      credit: amount.lt(0) ? amount.neg().toFixed(2) : '0.00',
    }))
}

/**
 * Returns the request's balances for one POS. An unchanged figure is omitted, so that the server
 * also counts what is posted between the preview and the switch.
 */
export function buildConfirmedBalances({ posId, proposed }, values) {
  const changedKeys = CONFIRMED_KEYS.filter((key) => !parseDecimal(values[key]).eq(proposed[key]))
  return { posId, ...Object.fromEntries(changedKeys.map((key) => [key, values[key]])) }
}
