/** Dials the first number in `phone`, without notes or an extension. Null if it has no number. */
export function buildCallUrl(phone) {
  const number = phone?.match(/\+?\(?\d[\d\s()./-]*/)?.[0]
  // In an international number, "(0)" is a trunk prefix that must not be dialled.
  const digits = number?.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')
  return digits ? `tel:${digits}` : null
}

export function buildMailUrl(email) {
  return email ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null
}
