/** A form's tender is `{ method, amount, isAutomatic }`. Typing its amount ends `isAutomatic`. */
import { Big } from 'big.js'
import { parseDecimal, sumDecimals } from '@/src/utils/money'

export function createTender(method = 'cash', amount = '') {
  return { method, amount, isAutomatic: true }
}

export function sumTenders(tenders) {
  return sumDecimals(tenders.map((tender) => parseDecimal(tender.amount)))
}

/** Gives the automatic tender the part of `total` that the others leave. */
export function fillRemainder(tenders, total) {
  const remainder = Big(total).minus(sumTenders(tenders.filter((tender) => !tender.isAutomatic)))
  const amount = remainder.gt(0) ? remainder.toFixed(2) : ''
  return tenders.map((tender) => (tender.isAutomatic ? { ...tender, amount } : tender))
}

/** A draft that was paid in full stays so when its lines change. */
export function readSettlementTenders({ content: { tenders }, total = 0 }) {
  const isPaidInFull = sumTenders(tenders).eq(total)
  return tenders.map((tender) => ({
    ...tender,
    isAutomatic: isPaidInFull && tender === tenders.at(-1),
  }))
}

export function buildTenderContents(tenders) {
  return tenders
    .filter((tender) => parseDecimal(tender.amount).gt(0))
    .map(({ method, amount }) => ({ method, amount }))
}
