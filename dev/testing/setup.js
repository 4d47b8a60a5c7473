import { configure } from '@testing-library/react-native'
import { i18n } from '@/src/locales/i18n'
import { takeContractViolations } from './apiContract'

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)

// FlashList renders no rows until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 60 }),
}))

configure({ asyncUtilTimeout: 5000 })

i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`Missing locale key: ${key}`)
}

afterEach(() => expect(takeContractViolations()).toEqual([]))
