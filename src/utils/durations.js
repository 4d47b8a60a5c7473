import { millisecondsInMinute, minutesInHour } from 'date-fns/constants'
import { i18n } from '@/src/locales/i18n'

/** 2h 36m, 2h or 36m. Seconds are dropped, and a negative duration counts as zero. */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(Math.floor(durationMs / millisecondsInMinute), 0)
  const hours = Math.floor(totalMinutes / minutesInHour)
  const minutes = totalMinutes % minutesInHour
  if (hours === 0) return i18n.t('attendance:duration.minutes', { minutes })
  if (minutes === 0) return i18n.t('attendance:duration.hours', { hours })
  return i18n.t('attendance:duration.hoursAndMinutes', { hours, minutes })
}
