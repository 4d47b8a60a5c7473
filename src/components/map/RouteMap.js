import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useColors } from '@/src/hooks/useTheme'
import { toCoordinate } from '@/src/utils/geography'
import { FittedMap } from './FittedMap'
import { MemberPin, StopPin } from './Pins'
import { findSegmentAt, getCoordinateAt } from './route'

const LINE_WIDTH = 5
const GAP_STYLE = { width: 3, dashPattern: [2, 7] }

/** The whole route in a pale line, the part up to `time` in a strong one, and gaps dotted. */
export function RouteMap({ route, time, memberName }) {
  const { t } = useTranslation('tracking', { keyPrefix: 'route' })
  const colors = useColors()
  const coordinate = getCoordinateAt(route, time)
  const isInGap = findSegmentAt(route, time)?.kind === 'gap' && time < route.endTime

  const toLine = ({ kind, startTime, points }) => ({
    id: `route:${startTime}`,
    coordinates: points.map(toCoordinate),
    color: colors.primaryMuted,
    width: LINE_WIDTH,
    ...(kind === 'gap' && { ...GAP_STYLE, color: colors.warning }),
  })

  function toTraveledLine({ startTime, endTime, points }) {
    const coordinates = points.filter((point) => point.time <= time).map(toCoordinate)
    if (time < endTime) coordinates.push(coordinate)
    return { id: `traveled:${startTime}`, coordinates, color: colors.primary, width: LINE_WIDTH }
  }

  const toStopPin = ({ stopNumber, points }) => ({
    id: `stop:${stopNumber}`,
    coordinate: toCoordinate(points[0]),
    label: t('stop', { stopNumber }),
    content: <StopPin stopNumber={stopNumber} />,
  })

  const memberPin = {
    id: 'member',
    coordinate,
    label: t(isInGap ? 'gap' : 'position'),
    content: <MemberPin name={memberName} isStale={isInGap} />,
  }
  const traveledSegments = route.segments.filter(
    (segment) => segment.kind !== 'gap' && segment.startTime < time,
  )
  return (
    <FittedMap
      coordinates={route.points}
      lines={[...route.segments.map(toLine), ...traveledSegments.map(toTraveledLine)]}
      pins={[...route.stops.map(toStopPin), memberPin]}
      style={styles.map}
    />
  )
}

const styles = StyleSheet.create({ map: { flex: 1.25 } })
