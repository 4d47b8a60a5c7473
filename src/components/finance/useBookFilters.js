import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useDateRange } from '@/src/hooks/useDateRange'
import { usePosFilter } from '@/src/hooks/usePosFilter'

// A `book` is one of these values or the id of a POS.
export const ALL_BOOKS = 'all'
export const HEAD_OFFICE_BOOK = 'headOffice'
export const BOOKS_BY_POS = 'byPos'

const QUERIES_BY_BOOK = {
  [ALL_BOOKS]: {},
  [HEAD_OFFICE_BOOK]: { isHeadOffice: true },
  [BOOKS_BY_POS]: { groupBy: 'pos' },
}

const ACCOUNTING_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'fiscalYear',
  'lastFiscalYear',
]

/** Whose books a screen shows: the route's `book` parameter, or else the remembered POS. */
export function useBookSelection() {
  const params = useLocalSearchParams()
  const { posId, selectPos } = usePosFilter()
  const [book, setBook] = useState(params.book ?? posId ?? ALL_BOOKS)

  function selectBook(value) {
    setBook(value)
    if (value === ALL_BOOKS) selectPos(undefined)
    else if (!QUERIES_BY_BOOK[value]) selectPos(value)
  }
  return { book, query: QUERIES_BY_BOOK[book] ?? { posId: book }, selectBook }
}

/** Like `useDateRange`, but it starts on the route's `from` and `to` parameters if it has them. */
export function useAccountingPeriod(storageKey, defaultPreset) {
  const { from, to } = useLocalSearchParams()
  const storedRange = useDateRange(storageKey, defaultPreset)
  const [routeRange, setRouteRange] = useState(from && to ? { preset: 'custom', from, to } : null)

  function selectRange(selection) {
    storedRange.selectRange(selection)
    setRouteRange(null)
  }
  return { ...storedRange, ...routeRange, presets: ACCOUNTING_PRESETS, selectRange }
}
