import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { PermissionsAndroid, Platform } from 'react-native'
import { location } from './location'

jest.mock('expo-location')
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

const NOTIFICATION = { title: 'Sharing', body: 'Until you clock out', color: '#0F766E' }
const FIX = { recordedAt: '2027-03-15T12:00:00.000Z', latitude: 51.5, longitude: -2.5, accuracy: 8 }

const buildLocation = (accuracy) => ({
  timestamp: Date.parse(FIX.recordedAt),
  coords: { latitude: 51.5, longitude: -2.5, accuracy, altitude: 12, speed: 0 },
})

/** Returns the fixes that the task's handler receives for the task `body`. */
function runTask(body) {
  const handleFixes = jest.fn()
  location.defineTask(handleFixes)
  const [, executeTask] = TaskManager.defineTask.mock.lastCall
  executeTask(body)
  return handleFixes.mock.lastCall[0]
}

beforeEach(() => {
  jest.clearAllMocks()
  Location.hasServicesEnabledAsync.mockResolvedValue(true)
})

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'prompt'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedState) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(response)

  expect(await location.getPermission()).toBe(expectedState)
})

test('asks for the notification permission on Android only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted')
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true })

  await location.requestPermission()

  const expectedCalls = { android: [['android.permission.POST_NOTIFICATIONS']], ios: [] }
  expect(requestPermission.mock.calls).toEqual(expectedCalls[Platform.OS])
})

test('converts the current position to a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(buildLocation(8))

  expect(await location.getCurrentFix()).toEqual(FIX)
})

test('resolves to null when the phone finds no position', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'))

  expect(await location.getCurrentFix()).toBeNull()
})

test('starts updates that continue at a standstill and show a system notice', async () => {
  await location.startUpdates(NOTIFICATION)

  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing', notificationBody: 'Until you clock out' },
  })
})

test('reports that updates do not run while location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false)

  expect(await location.startUpdates(NOTIFICATION)).toBe(false)
})

test('reports that updates do not run when the system refuses them', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('App is in the background'))

  expect(await location.startUpdates(NOTIFICATION)).toBe(false)
})

test.each([
  [true, 1],
  [false, 0],
])('stops updates only if they have started: %s', async (hasStarted, expectedCallCount) => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(hasStarted)

  await location.stopUpdates()

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount)
})

test('passes the task its valid locations as fixes', () => {
  expect(runTask({ data: { locations: [buildLocation(-1), buildLocation(8)] } })).toEqual([FIX])
})

test('passes the task no fixes when the system reports an error', () => {
  expect(runTask({ data: null, error: { code: 1, message: 'kCLErrorDenied' } })).toEqual([])
})
