import { Stack, useLocalSearchParams } from 'expo-router'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePings } from '@/src/api/locations'
import { useMember } from '@/src/api/members'
import { combineQueries } from '@/src/api/queries'
import {
  DatePickerDialog,
  DetailSkeleton,
  EmptyState,
  Header,
  HeaderPill,
  IconButton,
  QueryContent,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { shiftDate } from '@/src/utils/dates'
import { PlaybackBar } from './PlaybackBar'
import { buildRoute, findSegmentAt } from './route'
import { RouteMap } from './RouteMap'
import { RouteTimeline } from './RouteTimeline'
import { usePlayback } from './usePlayback'

const RETENTION_DAY_COUNT = 90
// On iOS, dragging the scrubber to the right would otherwise swipe the screen away.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false }

/** Plays back where a member went on a chosen day. */
export function RouteScreen() {
  const { t } = useTranslation('tracking', { keyPrefix: 'route' })
  const params = useLocalSearchParams()
  const { getToday } = useFormat()
  const [date, setDate] = useState(params.date ?? getToday())
  const memberQuery = useMember(params.memberId)
  const query = combineQueries([memberQuery, usePings(params.memberId, date)])
  const [member, pings = []] = query.data ?? []

  const header = (
    <Header title={t('title')} subtitle={memberQuery.data?.displayName}>
      <DaySelector date={date} onChange={setDate} />
    </Header>
  )
  const renderEmptyState = () => (
    <EmptyState
      icon="map-outline"
      tone="info"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
    />
  )
  return (
    <Screen header={header}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {pings.length > 0 ? (
        <RoutePlayback key={date} pings={pings} memberName={member.displayName} />
      ) : (
        <ScreenContent onRefresh={query.refetch}>
          <QueryContent query={query} skeleton={<DetailSkeleton chartHeight={200} />}>
            {renderEmptyState}
          </QueryContent>
        </ScreenContent>
      )}
    </Screen>
  )
}

function RoutePlayback({ pings, memberName }) {
  const hasMap = useServices().map.isAvailable()
  const route = useMemo(() => buildRoute(pings), [pings])
  const playback = usePlayback(route)
  return (
    <>
      {hasMap && <RouteMap route={route} time={playback.time} memberName={memberName} />}
      {hasMap && pings.length > 1 && <PlaybackBar route={route} playback={playback} />}
      <RouteTimeline
        route={route}
        currentSegment={findSegmentAt(route, playback.time)}
        onSeek={playback.seekTime}
      />
    </>
  )
}

function DaySelector({ date, onChange }) {
  const { t } = useTranslation('tracking', { keyPrefix: 'route' })
  const { formatDay, getToday } = useFormat()
  const picker = useDisclosure()
  const maximumDate = getToday()
  const minimumDate = shiftDate(maximumDate, -RETENTION_DAY_COUNT)
  return (
    <Row justify="space-between">
      <HeaderPill icon="calendar-outline" label={formatDay(date)} onPress={picker.open} />
      <Row gap="xs">
        <IconButton
          icon="chevron-back"
          color="onHeader"
          label={t('previousDay')}
          isDisabled={date <= minimumDate}
          onPress={() => onChange(shiftDate(date, -1))}
        />
        <IconButton
          icon="chevron-forward"
          color="onHeader"
          label={t('nextDay')}
          isDisabled={date >= maximumDate}
          onPress={() => onChange(shiftDate(date, 1))}
        />
      </Row>
      {picker.isOpen && (
        <DatePickerDialog
          title={t('day')}
          {...{ value: date, minimumDate, maximumDate }}
          onSelect={onChange}
          onClose={picker.close}
        />
      )}
    </Row>
  )
}
