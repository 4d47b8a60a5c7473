import { format, parseISO } from 'date-fns'
import { useRowLabel } from '@/src/components/reports/useRowLabel'
import { useFormat } from '@/src/context/SessionContext'

const OPENING_HOUR = 8
const CLOSING_HOUR = 18
const MAX_MONTH_COUNT_WITHOUT_YEAR = 13
const ACTIVITY_KEYS = ['grossRevenue', 'returns', 'cogs', 'purchaseTotal', 'cashIn', 'cashOut']

function hasActivity(row) {
  return ACTIVITY_KEYS.some((key) => Number(row?.[key] ?? 0) !== 0)
}

/** Of a day's 24 `periods`, keeps the usual opening hours and any others up to the last activity. */
function trimInactiveHours(periods) {
  const activeHours = periods.flatMap(({ row, previousRow }, hour) =>
    hasActivity(row) || hasActivity(previousRow) ? [hour] : [],
  )
  const firstHour = Math.min(OPENING_HOUR, ...activeHours)
  return periods.slice(firstHour, Math.max(CLOSING_HOUR, ...activeHours) + 1)
}

/**
 * Returns the periods of a dashboard's time chart: `{ label, title, row, previousRow, isFuture }`.
 * `label` is for the axis and `title` for the tooltip.
 */
export function usePeriods({ chart: { interval, rows, previousRows } }) {
  const formatRowLabel = useRowLabel()
  const now = useFormat().toLocalTime(new Date())

  function formatAxisLabel(row) {
    if (interval === 'hour') return formatRowLabel(row)
    const monthPattern = rows.length > MAX_MONTH_COUNT_WITHOUT_YEAR ? 'MMM yyyy' : 'MMM'
    return format(parseISO(row.date), interval === 'month' ? monthPattern : 'd MMM')
  }

  // The phone's clock may be behind the server's, and must not hide an hour that has sales.
  const lastHour = Math.max(now.hour, rows.findLastIndex(hasActivity))
  const periods = rows.map((row, index) => ({
    label: formatAxisLabel(row),
    title: formatRowLabel(row),
    row,
    previousRow: previousRows[index],
    isFuture: interval === 'hour' && row.date === now.date && index > lastHour,
  }))
  return interval === 'hour' ? trimInactiveHours(periods) : periods
}

/** Gives each period the `value` of `key`, or null if the period is still to come. */
export function selectPoints(periods, key) {
  return periods.map((period) => ({ ...period, value: period.isFuture ? null : period.row[key] }))
}
