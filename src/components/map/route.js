import { STALE_AGE_MS } from '@/src/tracking/pings'
import { calculateDistanceMeters, toCoordinate } from '@/src/utils/geography'

// Two consecutive pings that are closer than this show no movement.
const STOP_RADIUS_METERS = 100

function getLegKind(durationMs, distanceMeters) {
  if (durationMs >= STALE_AGE_MS) return 'gap'
  return distanceMeters < STOP_RADIUS_METERS ? 'stop' : 'move'
}

/** Joins consecutive legs of one kind. A leg leads from one point to the next. */
function buildSegments(points) {
  const segments = []
  let stopCount = 0
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index]
    const distanceMeters = calculateDistanceMeters(start, end)
    const kind = getLegKind(end.time - start.time, distanceMeters)
    if (segments.at(-1)?.kind !== kind) {
      const stopNumber = kind === 'stop' ? ++stopCount : undefined
      segments.push({ kind, stopNumber, startTime: start.time, distanceMeters: 0, points: [start] })
    }
    const segment = segments.at(-1)
    segment.points.push(end)
    segment.endTime = end.time
    if (kind === 'move') segment.distanceMeters += distanceMeters
  }
  return segments
}

/**
 * Divides at least one ping, oldest first, into `segments` of the kinds 'move', 'stop' and 'gap'.
 * Times are in milliseconds. Only moves count as distance, since the path in a gap is unknown.
 */
export function buildRoute(pings) {
  const points = pings.map((ping) => ({ ...toCoordinate(ping), time: Date.parse(ping.recordedAt) }))
  const segments = buildSegments(points)
  return {
    points,
    segments,
    stops: segments.filter((segment) => segment.kind === 'stop'),
    startTime: points[0].time,
    endTime: points.at(-1).time,
    distanceMeters: segments.reduce((sum, segment) => sum + segment.distanceMeters, 0),
  }
}

/** Undefined for a route of one ping. */
export function findSegmentAt(route, time) {
  return route.segments.findLast((segment) => segment.startTime <= time)
}

/** Interpolates between pings. In a gap, the position stays at the last known one. */
export function getCoordinateAt({ points }, time) {
  const index = points.findLastIndex((point) => point.time <= time)
  const [start, end] = [points[index], points[index + 1]]
  if (!end || end.time - start.time >= STALE_AGE_MS) return toCoordinate(start)
  const fraction = (time - start.time) / (end.time - start.time)
  return {
    latitude: start.latitude + (end.latitude - start.latitude) * fraction,
    longitude: start.longitude + (end.longitude - start.longitude) * fraction,
  }
}
