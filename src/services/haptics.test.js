import { notificationAsync, selectionAsync } from 'expo-haptics'
import { haptics } from './haptics'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}))

test.each([
  ['signalSuccess', 'success'],
  ['signalError', 'error'],
])('%s plays the %s notification', (method, expectedType) => {
  haptics[method]()

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType)
})

test('signalSelection plays the selection feedback', () => {
  haptics.signalSelection()

  expect(selectionAsync).toHaveBeenCalledTimes(1)
})
