import { i18n } from '@/src/locales/i18n'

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
