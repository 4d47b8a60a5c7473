import NetInfo from '@react-native-community/netinfo'
import { connectivity } from './connectivity'

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports %j as isOnline=%p', (state, expectedIsOnline) => {
  const listener = jest.fn()
  NetInfo.addEventListener.mockImplementationOnce((onChange) => onChange(state))

  connectivity.subscribe(listener)

  expect(listener).toHaveBeenCalledWith(expectedIsOnline)
})

test('disables the reachability request to a third-party host', () => {
  const [configuration] = NetInfo.configure.mock.lastCall

  expect(configuration.reachabilityShouldRun()).toBe(false)
})
