import { isFirstDayOfMonth, isLastDayOfMonth, parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'
import { useFormat } from '@/src/context/SessionContext'
import { formatMonthAndYear } from '@/src/utils/dateFormat'

/** Returns `formatRowLabel(row)`: the name of a report row's record, or else its period. */
export function useRowLabel() {
  const { t } = useTranslation('codes')
  const { formatDateRange, formatDay } = useFormat()

  return function formatRowLabel({ name, nameCode, hour, date, endDate }) {
    if (nameCode) return t(nameCode)
    if (name) return name
    if (hour) return hour.replace(/^0/, '')
    if (date === endDate) return formatDay(date)
    const isWholeMonth = isFirstDayOfMonth(parseISO(date)) && isLastDayOfMonth(parseISO(endDate))
    if (isWholeMonth) return formatMonthAndYear(date)
    return formatDateRange({ from: date, to: endDate })
  }
}
