import { getCalendars, getLocales } from 'expo-localization'

export function getDeviceLocale() {
  const [locale] = getLocales()
  const [calendar] = getCalendars()
  return {
    currency: locale.currencyCode ?? 'USD',
    decimalSeparator: locale.decimalSeparator ?? '.',
    groupSeparator: locale.digitGroupingSeparator ?? ',',
    timeZone: calendar.timeZone ?? 'UTC',
  }
}
