import { getCalendars, getLocales } from 'expo-localization'
import { getDeviceLocale } from './locale'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }))

function setPhoneSettings({ timeZone = null, ...locale }) {
  const unknownLocale = { currencyCode: null, decimalSeparator: null, digitGroupingSeparator: null }
  getLocales.mockReturnValue([{ ...unknownLocale, ...locale }])
  getCalendars.mockReturnValue([{ timeZone }])
}

test('returns the currency, separators and time zone of the phone', () => {
  setPhoneSettings({
    currencyCode: 'EUR',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
    timeZone: 'Europe/Berlin',
  })

  expect(getDeviceLocale()).toEqual({
    currency: 'EUR',
    decimalSeparator: ',',
    groupSeparator: '.',
    timeZone: 'Europe/Berlin',
  })
})

test('returns defaults when the phone reports no values', () => {
  setPhoneSettings({})

  expect(getDeviceLocale()).toEqual({
    currency: 'USD',
    decimalSeparator: '.',
    groupSeparator: ',',
    timeZone: 'UTC',
  })
})

test('replaces separators that the amount fields cannot parse', () => {
  setPhoneSettings({ decimalSeparator: '\u066b', digitGroupingSeparator: '\u066c' })

  expect(getDeviceLocale()).toMatchObject({ decimalSeparator: '.', groupSeparator: ',' })
})
