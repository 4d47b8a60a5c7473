import { useFormat, useSession } from '@/src/context/SessionContext'

/** The second argument of `resolveDateRange`. */
export function useCalendar() {
  const { fiscalStartMonth } = useSession().business
  return { today: useFormat().getToday(), fiscalStartMonth }
}
