import { format, parseISO } from 'date-fns'
import { millisecondsInHour } from 'date-fns/constants'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Card,
  Column,
  QueryFallback,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/src/components/common'
import { radius } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { useNow } from '@/src/hooks/useNow'
import { createStylesHook } from '@/src/hooks/useTheme'
import { shiftDate } from '@/src/utils/dates'
import { formatDuration } from '@/src/utils/durations'
import { useMemberRecords } from './useMemberRecords'
import { sumWorkedMs } from './workedTime'

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0]
const MIN_SCALE_MS = 8 * millisecondsInHour

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={170} borderRadius={radius.control} />
  </Skeleton>
)

/** A member's hours on each of the last seven days. */
export function WeekCard({ memberId }) {
  const { t } = useTranslation('attendance')
  const { query, records } = useMemberRecords(memberId)
  const today = useFormat().getToday()
  const now = useNow()
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />

  const dates = DAY_OFFSETS.map((offset) => shiftDate(today, offset))
  const sumDates = (summedDates) =>
    sumWorkedMs(
      records.filter((record) => summedDates.includes(record.date)),
      now,
    )
  const days = dates.map((date) => ({ date, workedMs: sumDates([date]) }))
  const scaleMs = Math.max(MIN_SCALE_MS, ...days.map((day) => day.workedMs))

  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text variant="label" color="textMuted">
          {t('lastSevenDays')}
        </Text>
        <Text variant="amount">{formatDuration(sumDates(dates))}</Text>
      </Row>
      <Row gap="xs" align="flex-end">
        {days.map((day) => (
          <DayBar key={day.date} {...day} scaleMs={scaleMs} isToday={day.date === today} />
        ))}
      </Row>
    </Card>
  )
}

function DayBar({ date, workedMs, scaleMs, isToday }) {
  const styles = useStyles()
  const { formatDay, formatQuantity } = useFormat()
  const color = isToday ? 'text' : 'textMuted'
  const height = `${(workedMs / scaleMs) * 100}%`
  return (
    <Column
      accessible
      aria-label={`${formatDay(date)}: ${formatDuration(workedMs)}`}
      align="center"
      gap="xs"
      isFlexible
    >
      <Text variant="badge" color={color} numberOfLines={1}>
        {workedMs > 0 ? formatQuantity((workedMs / millisecondsInHour).toFixed(1)) : ' '}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
      </View>
      <Text variant={isToday ? 'captionStrong' : 'caption'} color={color} numberOfLines={1}>
        {format(parseISO(date), 'EEEEEE')}
      </Text>
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 24,
    height: 68,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.field,
  },
  bar: { borderRadius: 6, backgroundColor: colors.primaryMuted },
  todayBar: { backgroundColor: colors.primary },
}))
