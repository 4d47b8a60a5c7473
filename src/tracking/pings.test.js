import { selectPings } from './pings'

// 0.001 degrees of latitude is 111 m.
const buildFix = (time, latitude, accuracy = 10) => ({
  recordedAt: `2027-03-15T${time}Z`,
  latitude,
  longitude: 0,
  accuracy,
})
const lastPing = buildFix('12:00:00', 51)

test('selects the first fix of a shift', () => {
  expect(selectPings([lastPing], null)).toEqual([lastPing])
})

test.each([
  ['5 minutes later at the same position', buildFix('12:05:00', 51)],
  ['211 m away within a minute', buildFix('12:00:30', 51.0019)],
])('selects a fix %s', (_, fix) => {
  expect(selectPings([fix], lastPing)).toEqual([fix])
})

test.each([
  ['189 m away after less than 5 minutes', buildFix('12:04:59', 51.0017)],
  ['that moved less than its own uncertainty', buildFix('12:00:30', 51.005, 1500)],
  ['that is older than the last ping', buildFix('11:59:00', 51.005)],
])('skips a fix %s', (_, fix) => {
  expect(selectPings([fix], lastPing)).toEqual([])
})

test('measures each fix of a batch from the ping selected before it', () => {
  const fixes = [
    buildFix('12:01:00', 51.002),
    buildFix('12:02:00', 51.003),
    buildFix('12:03:00', 51.004),
  ]

  expect(selectPings(fixes, lastPing).map((ping) => ping.latitude)).toEqual([51.002, 51.004])
})
