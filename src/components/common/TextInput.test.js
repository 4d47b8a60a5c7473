import { render } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'
import { TextInput } from './TextInput'

jest.useFakeTimers()
afterEach(() => jest.clearAllMocks())

test.each([
  ['android', true, 1],
  ['android', false, 0],
  ['ios', true, 0],
])('%s with autoFocus=%s makes %i delayed focus calls', (platform, autoFocus, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform)
  const inputRef = createRef()
  render(<TextInput ref={inputRef} autoFocus={autoFocus} />)

  jest.advanceTimersByTime(250)

  expect(inputRef.current.focus).toHaveBeenCalledTimes(expectedCount)
})
