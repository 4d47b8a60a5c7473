import { buildRoute, getCoordinateAt } from './route'

const toInstant = (time) => `2027-03-15T${time}:00Z`
const buildPing = (time, latitude) => ({ recordedAt: toInstant(time), latitude, longitude: 0 })

const route = buildRoute([
  buildPing('09:00', 51),
  buildPing('09:05', 51),
  buildPing('09:10', 51),
  buildPing('09:12', 51.01),
  buildPing('09:14', 51.02),
  buildPing('09:29', 51.1),
  buildPing('09:34', 51.1),
])

test('divides pings into stops, moves and gaps of 15 minutes', () => {
  expect(route.segments.map((segment) => segment.kind)).toEqual(['stop', 'move', 'gap', 'stop'])
})

test('numbers the stops', () => {
  expect(route.stops.map((stop) => stop.stopNumber)).toEqual([1, 2])
})

test('excludes a gap from the distance', () => {
  expect(Math.round(route.distanceMeters)).toBe(2224)
})

test('interpolates the position between two pings', () => {
  expect(getCoordinateAt(route, Date.parse(toInstant('09:11'))).latitude).toBeCloseTo(51.005, 6)
})

test('keeps the last known position during a gap', () => {
  expect(getCoordinateAt(route, Date.parse(toInstant('09:25'))).latitude).toBe(51.02)
})
