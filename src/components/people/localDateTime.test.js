import { createZoneConverter } from '@/src/utils/dates'
import { toInstant } from './localDateTime'

test.each([
  ['2027-01-31T23:30', 'America/Mexico_City', '2027-02-01T05:30:00.000Z'],
  ['2027-03-15T09:00', 'Asia/Kathmandu', '2027-03-15T03:15:00.000Z'],
  ['2027-03-28T01:30', 'Europe/Berlin', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28T03:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
])('converts %s in %s to %s', (localDateTime, timeZone, expectedInstant) => {
  expect(toInstant(localDateTime, createZoneConverter(timeZone))).toBe(expectedInstant)
})
