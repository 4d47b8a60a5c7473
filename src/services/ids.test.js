import { generateId } from './ids'

jest.mock('expo-crypto', () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }))

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-15T12:00:00Z') }))

test('an id starts with the time in milliseconds', () => {
  const timeDigits = generateId().replace('-', '').slice(0, 12)

  expect(new Date(parseInt(timeDigits, 16)).toISOString()).toBe('2027-03-15T12:00:00.000Z')
})

test('ids of the same millisecond differ', () => {
  expect(new Set(Array.from({ length: 100 }, generateId)).size).toBe(100)
})
