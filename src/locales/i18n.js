import { Big } from 'big.js'
import { format, formatDuration, parseISO } from 'date-fns'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en'

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
})

// For values that the server sends in an error's details: {{lockDate, date}}.
i18n.services.formatter.add('date', (value) => format(parseISO(value), 'd MMM yyyy'))
i18n.services.formatter.add('quantity', (value) => Big(value).toFixed())
i18n.services.formatter.add('minutes', (seconds) =>
  formatDuration({ minutes: Math.ceil(seconds / 60) }),
)
