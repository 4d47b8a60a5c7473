import { format } from 'date-fns'
import { i18n } from '@/src/locales/i18n'

/** `month` is from 1 to 12. */
export function formatMonthName(month) {
  return format(new Date(2000, month - 1), 'MMMM')
}

/** "America/Mexico_City" is "Mexico City". An "Etc/GMT+3" zone keeps its inverted sign in full. */
export function formatTimeZone(timeZone) {
  return timeZone.startsWith('Etc/GMT') ? timeZone : timeZone.split('/').at(-1).replaceAll('_', ' ')
}

export function getCurrencyName(currency) {
  return getCurrencyNames()[currency] ?? currency
}

/** Picker options in order of name, after the option of `firstCurrency`. */
export function listCurrencyOptions(firstCurrency) {
  const options = Object.entries(getCurrencyNames()).map(([value, label]) => ({
    value,
    label,
    subtitle: value,
  }))
  const isFirst = (option) => option.value === firstCurrency
  return [...options.filter(isFirst), ...options.filter((option) => !isFirst(option))]
}

// Hermes has no Intl.DisplayNames, so the names are a locale file.
function getCurrencyNames() {
  return i18n.getResourceBundle(i18n.language, 'currencies')
}
