import { endOfMonth, parseISO, startOfMonth, startOfWeek, subDays, subMonths } from 'date-fns'
import { toIsoDate } from './dates'

const MONDAY = 1

/** Fiscal periods of `monthCount` months are counted from the start of the fiscal year. */
function defineCurrentFiscalPeriod(monthCount) {
  return (today, fiscalStartMonth) => {
    const elapsedMonthCount = (today.getMonth() + 1 - fiscalStartMonth + 12) % monthCount
    return [startOfMonth(subMonths(today, elapsedMonthCount)), today]
  }
}

function definePreviousFiscalPeriod(monthCount) {
  return (today, fiscalStartMonth) => {
    const [currentStart] = defineCurrentFiscalPeriod(monthCount)(today, fiscalStartMonth)
    return [subMonths(currentStart, monthCount), subDays(currentStart, 1)]
  }
}

const RANGE_BUILDERS = {
  today: (today) => [today, today],
  thisWeek: (today) => [startOfWeek(today, { weekStartsOn: MONDAY }), today],
  last30Days: (today) => [subDays(today, 29), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisQuarter: defineCurrentFiscalPeriod(3),
  lastQuarter: definePreviousFiscalPeriod(3),
  fiscalYear: defineCurrentFiscalPeriod(12),
  lastFiscalYear: definePreviousFiscalPeriod(12),
}

/** What the period sheet offers, unless its range names other `presets`. */
export const DATE_RANGE_PRESETS = [
  'today',
  'thisWeek',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'fiscalYear',
]

/** Returns the inclusive `{ from, to }` of a preset or a custom selection. */
export function resolveDateRange(selection, { today, fiscalStartMonth }) {
  if (selection.preset === 'custom') return { from: selection.from, to: selection.to }
  const [start, end] = RANGE_BUILDERS[selection.preset](parseISO(today), fiscalStartMonth)
  return { from: toIsoDate(start), to: toIsoDate(end) }
}
