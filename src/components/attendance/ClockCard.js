import { millisecondsInHour } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Badge, Button, Card, Column, Figure, Text } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useShift } from '@/src/context/ShiftContext'
import { useNow } from '@/src/hooks/useNow'
import { formatDuration } from '@/src/utils/durations'
import { LocationExplanationSheet } from './LocationExplanationSheet'
import { ProgressRing } from './ProgressRing'
import { useClock } from './useClock'
import { useMemberRecords } from './useMemberRecords'
import { sumTodayWorkedMs } from './workedTime'

const FULL_RING_MS = 8 * millisecondsInHour

export function ClockCard() {
  const { t } = useTranslation('attendance', { keyPrefix: 'clock' })
  const { formatTime, getToday, toLocalTime } = useFormat()
  const { openShift } = useShift()
  const { records } = useMemberRecords(useSession().member.id)
  const { toggleClock, isSubmitting, explanation, answerExplanation } = useClock()
  const today = getToday()
  const workedMs = sumTodayWorkedMs({ records, openShift, today, now: useNow() })
  const isOvernight = openShift && toLocalTime(openShift.clockIn).date < today

  function describeStatus() {
    if (openShift) return t('statusIn', { time: formatTime(openShift.clockIn) })
    const clockOut = records[0]?.clockOut
    const hasEndedToday = clockOut && toLocalTime(clockOut).date === today
    return hasEndedToday ? t('statusOut', { time: formatTime(clockOut) }) : t('statusOff')
  }

  return (
    <Card gap="md" style={styles.card}>
      <Column align="center" gap="md">
        <ProgressRing
          fraction={workedMs / FULL_RING_MS}
          color={openShift ? 'primary' : 'primaryMuted'}
        >
          <Figure variant="hero" align="center">
            {formatDuration(workedMs)}
          </Figure>
          <Text variant="caption" color="textMuted">
            {t(isOvernight ? 'sinceYesterday' : 'today')}
          </Text>
        </ProgressRing>
        <Badge label={describeStatus()} tone={openShift ? 'success' : 'neutral'} />
      </Column>
      <Button
        label={t(openShift ? 'clockOut' : 'clockIn')}
        icon={openShift ? 'stop-circle-outline' : 'play-circle-outline'}
        isLoading={isSubmitting}
        onPress={toggleClock}
        style={styles.button}
      />
      {explanation.isOpen && (
        <LocationExplanationSheet onAnswer={answerExplanation} onClose={explanation.close} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { paddingTop: 20 }, button: { minHeight: 60 } })
