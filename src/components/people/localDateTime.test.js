import { createZoneConverter } from '@/src/utils/dates'
import { getNextOccurrence, toInstant } from './localDateTime'

test.each([
  ['2027-01-31T23:30', 'America/Mexico_City', '2027-02-01T05:30:00.000Z'],
  ['2027-03-15T09:00', 'Asia/Kathmandu', '2027-03-15T03:15:00.000Z'],
  ['2027-03-28T01:30', 'Europe/Berlin', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28T03:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
])('converts %s in %s to %s', (localDateTime, timeZone, expectedInstant) => {
  expect(toInstant(localDateTime, createZoneConverter(timeZone))).toBe(expectedInstant)
})

test.each([
  ['23:00', '2027-03-31T23:00'],
  ['06:00', '2027-04-01T06:00'],
])('ends a shift from 22:00 on 31 March at %s on %s', (time, expectedDateTime) => {
  expect(getNextOccurrence(time, '2027-03-31T22:00')).toBe(expectedDateTime)
})
