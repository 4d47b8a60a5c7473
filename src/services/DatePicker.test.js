import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { FeedbackProvider } from '@/src/context/FeedbackContext'
import { ServicesContext } from '@/src/context/ServicesContext'
import { DatePicker } from './DatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.useFakeTimers()

const INITIAL_DATE = new Date(2027, 2, 15)
const CHOSEN_DATE = new Date(2027, 2, 1)

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform)
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() }
  render(
    <ServicesContext value={{}}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <FeedbackProvider>
          <DatePicker title="Date" mode="date" value={INITIAL_DATE} {...handlers} />
        </FeedbackProvider>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  )
  return handlers
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0]

test('Android opens the system dialog on the initial date', () => {
  renderPicker('android')

  expect(getDialogOptions()).toMatchObject({ mode: 'date', value: INITIAL_DATE })
})

test('Android reports the chosen date', () => {
  const { onSelect } = renderPicker('android')

  getDialogOptions().onValueChange({}, CHOSEN_DATE)

  expect(onSelect).toHaveBeenCalledWith(CHOSEN_DATE)
})

test.each(['onDismiss', 'onError'])('Android closes after %s', (callbackName) => {
  const { onClose } = renderPicker('android')

  getDialogOptions()[callbackName]()

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('iOS reports the chosen date once, on Done', async () => {
  const { onSelect } = renderPicker('ios')
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, CHOSEN_DATE)

  fireEvent.press(await screen.findByRole('button', { name: 'Done' }))

  expect(onSelect.mock.calls).toEqual([[CHOSEN_DATE]])
})
