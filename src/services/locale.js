import { getCalendars, getLocales } from 'expo-localization'

const DEFAULT_SEPARATORS = { decimalSeparator: '.', groupSeparator: ',' }

/** Amount fields parse only a point or a comma, which excludes the Arabic decimal separator. */
function getSeparators({ decimalSeparator, digitGroupingSeparator }) {
  if (!['.', ','].includes(decimalSeparator)) return DEFAULT_SEPARATORS
  return { decimalSeparator, groupSeparator: digitGroupingSeparator ?? '' }
}

export function getDeviceLocale() {
  const [locale] = getLocales()
  const [calendar] = getCalendars()
  return {
    currency: locale.currencyCode ?? 'USD',
    timeZone: calendar.timeZone ?? 'UTC',
    ...getSeparators(locale),
  }
}
