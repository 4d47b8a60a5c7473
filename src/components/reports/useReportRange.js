import { isValid, parseISO } from 'date-fns'
import { useState } from 'react'
import { useDashboardRange } from '@/src/components/dashboards/useDashboardRange'
import { useCalendar } from '@/src/hooks/useCalendar'
import { resolveDateRange } from '@/src/utils/dateRange'

/** Like `useDateRange`, but not remembered. It starts on the given dates, or else on Home's. */
export function useReportRange({ from, to }) {
  const calendar = useCalendar()
  const homeRange = useDashboardRange()
  const hasDates = [from, to].every((date) => date && isValid(parseISO(date)))
  const isHomeRange = !hasDates || (from === homeRange.from && to === homeRange.to)
  const [selection, selectRange] = useState(
    isHomeRange ? homeRange : { preset: 'custom', from, to },
  )
  const range = resolveDateRange(selection, calendar)
  return { preset: selection.preset, ...range, selectRange }
}
