import { useFormat, useSession } from '@/src/context/SessionContext'
import { resolveDateRange } from '@/src/utils/dateRange'
import { useStoredState } from './useStoredState'

/**
 * A date range remembered under `storageKey`. Returns `{ preset, from, to, selectRange }`, where
 * `selectRange` takes `{ preset }`, or `{ preset: 'custom', from, to }`.
 */
export function useDateRange(storageKey, defaultPreset) {
  const { fiscalStartMonth } = useSession().business
  const today = useFormat().getToday()
  const [storedSelection, selectRange] = useStoredState(storageKey)
  const selection = storedSelection ?? { preset: defaultPreset }
  const range = resolveDateRange(selection, { today, fiscalStartMonth })
  return { preset: selection.preset, ...range, selectRange }
}
