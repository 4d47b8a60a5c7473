import { endOfMonth, parseISO, startOfMonth, startOfWeek, subDays, subMonths } from 'date-fns'
import { toIsoDate } from './dates'

const MONDAY = 1

const RANGE_BUILDERS = {
  today: (today) => [today, today],
  thisWeek: (today) => [startOfWeek(today, { weekStartsOn: MONDAY }), today],
  last30Days: (today) => [subDays(today, 29), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  fiscalYear(today, fiscalStartMonth) {
    const elapsedMonthCount = (today.getMonth() + 1 - fiscalStartMonth + 12) % 12
    return [startOfMonth(subMonths(today, elapsedMonthCount)), today]
  },
}

export const DATE_RANGE_PRESETS = Object.keys(RANGE_BUILDERS)

/** Returns the inclusive `{ from, to }` of a preset or a custom selection. */
export function resolveDateRange(selection, { today, fiscalStartMonth }) {
  if (selection.preset === 'custom') return { from: selection.from, to: selection.to }
  const [start, end] = RANGE_BUILDERS[selection.preset](parseISO(today), fiscalStartMonth)
  return { from: toIsoDate(start), to: toIsoDate(end) }
}
