import { Big } from 'big.js'
import { sumDecimals } from '@/src/utils/money'

const SECTIONS = ['opening', 'different', 'matching']

function getSection({ isOpening, difference }) {
  if (isOpening) return 'opening'
  return Big(difference).eq(0) ? 'matching' : 'different'
}

/**
 * Orders the server's comparison lines by `section`. A line `needsCost` if it is opening stock and
 * neither the catalog nor the user has given its unit cost. `comparisons` may be stale, so those
 * without one of `entries` are omitted.
 */
export function buildCountReview(comparisons, entries) {
  const entriesByProductId = Object.fromEntries(entries.map((entry) => [entry.productId, entry]))
  const lines = comparisons
    .filter(({ productId }) => productId in entriesByProductId)
    .map((line) => {
      const hasCost = Big(line.unitCost).gt(0) || 'unitCost' in entriesByProductId[line.productId]
      return { ...line, section: getSection(line), needsCost: line.isOpening && !hasCost }
    })
  return {
    lines: SECTIONS.flatMap((section) => lines.filter((line) => line.section === section)),
    uncostedLines: lines.filter((line) => line.needsCost),
    differingEntries: lines
      .filter((line) => line.section !== 'matching')
      .map((line) => entriesByProductId[line.productId]),
    value: sumDecimals(lines.map((line) => line.value)),
  }
}
