import { resolveDateRange } from '@/src/utils/dateRange'
import { useCalendar } from './useCalendar'
import { useStoredState } from './useStoredState'

/**
 * A date range remembered under `storageKey`. Returns `{ preset, from, to, selectRange }`, where
 * `selectRange` takes `{ preset }`, or `{ preset: 'custom', from, to }`.
 */
export function useDateRange(storageKey, defaultPreset) {
  const calendar = useCalendar()
  const [storedSelection, selectRange] = useStoredState(storageKey)
  const selection = storedSelection ?? { preset: defaultPreset }
  const range = resolveDateRange(selection, calendar)
  return { preset: selection.preset, ...range, selectRange }
}
