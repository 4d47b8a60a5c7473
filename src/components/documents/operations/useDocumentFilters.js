import { useState } from 'react'
import { useCalendar } from '@/src/hooks/useCalendar'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { resolveDateRange } from '@/src/utils/dateRange'

/** The search, status and period of a document list. `query` holds them as request parameters. */
export function useDocumentFilters({ status: initialStatus, from, to } = {}) {
  const calendar = useCalendar()
  const [search, setSearch] = useState('')
  const [status, setStatus] = useState(initialStatus)
  const [period, setPeriod] = useState(
    from ? { preset: 'custom', from, to: to ?? calendar.today } : null,
  )
  const debouncedSearch = useDebouncedValue(search.trim())
  const range = period && resolveDateRange(period, calendar)
  const hasSelection = Boolean(status || period)

  function clearAll() {
    setSearch('')
    setStatus(undefined)
    setPeriod(null)
  }

  return {
    search,
    status,
    range: range && { ...period, ...range },
    query: { search: debouncedSearch || undefined, status, ...range },
    hasSelection,
    isActive: hasSelection || Boolean(debouncedSearch),
    setSearch,
    setStatus,
    setPeriod,
    clearAll,
  }
}
