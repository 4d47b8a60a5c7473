import { millisecondsInMinute } from 'date-fns/constants'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useClockEvents } from '@/src/api/attendance'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useShift } from '@/src/context/ShiftContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useWorkingPos } from '@/src/hooks/useWorkingPos'
import { formatDuration } from '@/src/utils/durations'
import { toCoordinate } from '@/src/utils/geography'
import { waitWithTimeout } from '@/src/utils/promises'
import { getWorkedMs } from './workedTime'

const FIX_TIMEOUT_MS = 5000

/** The clock button's behaviour. `explanation` opens before the system asks for location access. */
export function useClock() {
  const { t } = useTranslation('attendance', { keyPrefix: 'clock' })
  const { location } = useServices()
  const { member } = useSession()
  const { formatTime } = useFormat()
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const { posId } = useWorkingPos()
  const { openShift } = useShift()
  const { sendClockIn, sendClockOut } = useClockEvents()
  const explanation = useDisclosure()
  const [isSubmitting, setIsSubmitting] = useState(false)
  const needsPosition = member.role === 'agent' || member.trackLocation

  /** `recordEvent(occurredAt)` resolves to its confirmation message. */
  async function submitEvent(recordEvent) {
    setIsSubmitting(true)
    await recordEvent(new Date().toISOString()).then(showSuccess, showError)
    setIsSubmitting(false)
  }

  const clockIn = (permission) =>
    submitEvent(async (occurredAt) => {
      const fix =
        permission === 'granted' &&
        (await waitWithTimeout(location.getCurrentFix(), FIX_TIMEOUT_MS))
      await sendClockIn({ occurredAt, posId, ...(fix && toCoordinate(fix)) })
      const key = needsPosition && !fix ? 'startedWithoutLocation' : 'started'
      return t(key, { time: formatTime(occurredAt) })
    })

  async function requestClockIn() {
    const permission = needsPosition ? await location.getPermission() : null
    if (permission === 'prompt') explanation.open()
    else await clockIn(permission)
  }

  async function answerExplanation(isAccepted) {
    const permission = isAccepted ? await location.requestPermission() : 'denied'
    explanation.close()
    await clockIn(permission)
  }

  // The button changes its meaning at once, so a double tap would otherwise end the new shift.
  const confirmEarlyClockOut = () =>
    requestConfirmation({
      title: t('early.title'),
      message: t('early.message'),
      confirmLabel: t('clockOut'),
      cancelLabel: t('early.cancel'),
    })

  async function requestClockOut() {
    const workedMs = getWorkedMs(openShift, Date.now())
    if (workedMs < millisecondsInMinute && !(await confirmEarlyClockOut())) return
    await submitEvent(async (occurredAt) => {
      await sendClockOut({ occurredAt })
      return t('ended', { duration: formatDuration(workedMs) })
    })
  }

  const toggleClock = openShift ? requestClockOut : requestClockIn
  return { toggleClock, isSubmitting, explanation, answerExplanation }
}
