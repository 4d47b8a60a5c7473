import { fireEvent, render, screen } from '@testing-library/react-native'
import { Keyboard, Modal, Platform, Text } from 'react-native'
import { Overlay } from './Overlay'

function renderOverlay(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform)
  render(
    <Overlay {...props}>
      <Text>Content</Text>
    </Overlay>,
  )
}

test('iOS presents no view controller for an overlay', () => {
  renderOverlay('ios')

  expect(screen.getByText('Content')).toBeOnTheScreen()
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0)
})

test('iOS presents a modal for an overlay that opens the share sheet', () => {
  renderOverlay('ios', { opensShareSheet: true })

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1)
})

test('iOS dismisses the keyboard of the screen under an overlay', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')

  renderOverlay('ios')

  expect(dismissKeyboard).toHaveBeenCalledTimes(1)
})

test.each([
  ['ios', 'accessibilityEscape'],
  ['android', 'requestClose'],
])('%s closes an overlay on %s', (platform, eventName) => {
  const onClose = jest.fn()
  renderOverlay(platform, { onClose })

  fireEvent(screen.getByText('Content'), eventName)

  expect(onClose).toHaveBeenCalledTimes(1)
})
