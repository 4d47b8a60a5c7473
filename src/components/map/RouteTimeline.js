import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, CardList, Column, KpiCard, ListRow, Row } from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { formatDuration } from '@/src/utils/durations'

const APPEARANCE_BY_KIND = {
  move: { icon: 'navigate-outline', tone: 'primary' },
  stop: { icon: 'location-outline', tone: 'accent' },
  gap: { icon: 'cloud-offline-outline', tone: 'warning' },
}

/** A route's totals and segments. It is memoized, because playback renders many times a second. */
export const RouteTimeline = memo(function RouteTimeline({ route, currentSegment, onSeek }) {
  const { t } = useTranslation('tracking')
  const styles = useStyles()
  const { formatQuantity, formatTime } = useFormat()
  const hasMap = useServices().map.isAvailable()
  const formatDistance = (meters) =>
    t('route.kilometers', { distance: formatQuantity((meters / 1000).toFixed(1)) })

  function renderSegment(segment) {
    const { kind, stopNumber, startTime, endTime, distanceMeters } = segment
    const times = { start: formatTime(startTime), end: formatTime(endTime) }
    const isCurrent = hasMap && segment === currentSegment
    return (
      <ListRow
        {...APPEARANCE_BY_KIND[kind]}
        title={t(`route.${kind}`, { stopNumber })}
        subtitle={t('attendance:timeRange', times)}
        value={formatDuration(endTime - startTime)}
        caption={kind === 'move' && formatDistance(distanceMeters)}
        aria-selected={isCurrent}
        style={isCurrent && styles.currentRow}
        onPress={hasMap ? () => onSeek(startTime) : undefined}
      />
    )
  }

  const header = (
    <>
      {!hasMap && <Banner tone="info" message={t('map.unavailable')} />}
      <Row gap="sm" align="stretch">
        <KpiCard label={t('route.distance')} value={formatDistance(route.distanceMeters)} />
        <KpiCard
          label={t('route.duration')}
          value={formatDuration(route.endTime - route.startTime)}
        />
        <KpiCard label={t('route.stopCount')} value={route.stops.length} />
      </Row>
    </>
  )
  const singlePingMessage = t('route.singlePing', { time: formatTime(route.startTime) })
  return (
    <Column isFlexible>
      <CardList
        items={route.segments}
        getKey={(segment) => String(segment.startTime)}
        getSectionTitle={() => t('route.timeline')}
        renderRow={renderSegment}
        header={header}
        emptyState={<Banner tone="info" message={singlePingMessage} />}
      />
    </Column>
  )
})

const useStyles = createStylesHook((colors) => ({ currentRow: { backgroundColor: colors.field } }))
