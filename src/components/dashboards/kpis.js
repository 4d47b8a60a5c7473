import { Big } from 'big.js'

const LOWER_IS_BETTER_KPI_KEYS = [
  'discounts',
  'returns',
  'cogs',
  'cashOut',
  'receivables',
  'payables',
  'flaggedCount',
]
// More stock, purchases or hours can mean either growth or waste.
const NEUTRAL_KPI_KEYS = [
  'purchaseTotal',
  'purchaseCount',
  'supplierCount',
  'inventoryValue',
  'daysOfStock',
  'commission',
  'hoursWorked',
  'clockedInCount',
]

export function findKpi(dashboard, key) {
  return dashboard.kpis.find((kpi) => kpi.key === key)
}

/** A negative figure is a loss or a shortfall, unless less of it is better. */
export function getKpiColor({ key, value }) {
  return Number(value) < 0 && !LOWER_IS_BETTER_KPI_KEYS.includes(key) ? 'danger' : 'text'
}

function getChangeTone(key, isIncrease) {
  if (NEUTRAL_KPI_KEYS.includes(key)) return 'neutral'
  return isIncrease === LOWER_IS_BETTER_KPI_KEYS.includes(key) ? 'danger' : 'success'
}

/**
 * Returns `{ direction, tone, points?, percent? }` for a KPI's change from the previous period, or
 * null if either value is null. A percent changes by points, and a change from zero has no size.
 */
export function calculateKpiChange({ key, type, value, previousValue }) {
  if (value === null || previousValue === null) return null
  const difference = Big(value).minus(previousValue)
  if (difference.eq(0)) return { direction: 'flat', tone: 'neutral' }
  const isIncrease = difference.gt(0)
  const change = { direction: isIncrease ? 'up' : 'down', tone: getChangeTone(key, isIncrease) }
  if (type === 'percent') return { ...change, points: difference.abs().toFixed(2) }
  if (Big(previousValue).eq(0)) return change
  return { ...change, percent: difference.times(100).div(previousValue).abs().toFixed(1) }
}
