import { i18n } from '@/src/locales/i18n'

/** The localized message for the `code` of an `ApiError`. Its `details` fill the placeholders. */
export function getErrorMessage({ code, details = {} }) {
  const options = { replace: details, count: details.count, context: details.field }
  return i18n.t([`errors:${code}`, 'errors:server_error'], options)
}
