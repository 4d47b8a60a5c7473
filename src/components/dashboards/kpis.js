import { Big } from 'big.js'

const BETTER_WHEN_LOWER = [
  ...['discounts', 'returns', 'cogs', 'cashOut'],
  ...['receivables', 'payables', 'flaggedCount'],
]
// More stock, purchases or hours can mean either growth or waste.
const NEITHER_BETTER = [
  ...['purchaseTotal', 'purchaseCount', 'supplierCount', 'inventoryValue', 'daysOfStock'],
  ...['commission', 'hoursWorked', 'clockedInCount'],
]

export function findKpi(dashboard, key) {
  return dashboard.kpis.find((kpi) => kpi.key === key)
}

/** A negative figure is a loss or a shortfall, unless less of it is better. */
export function getKpiColor({ key, value }) {
  return Number(value) < 0 && !BETTER_WHEN_LOWER.includes(key) ? 'danger' : 'text'
}

function getChangeTone(key, isIncrease) {
  if (NEITHER_BETTER.includes(key)) return 'neutral'
  return isIncrease === BETTER_WHEN_LOWER.includes(key) ? 'danger' : 'success'
}

/**
 * Returns `{ direction, size, unit, tone }` for a KPI's change from the previous period, or null if
 * there is nothing to compare with. A percent changes by points, and anything else by a percent.
 */
export function calculateKpiChange({ key, type, value, previousValue }) {
  if (value === null || previousValue === null) return null
  const difference = Big(value).minus(previousValue)
  if (difference.eq(0)) return { direction: 'flat', tone: 'neutral' }
  const isPercent = type === 'percent'
  if (!isPercent && Big(previousValue).eq(0)) return null
  const size = isPercent ? difference : difference.times(100).div(previousValue)
  return {
    direction: difference.gt(0) ? 'up' : 'down',
    size: size.abs().toFixed(1),
    unit: isPercent ? 'points' : 'percent',
    tone: getChangeTone(key, difference.gt(0)),
  }
}
