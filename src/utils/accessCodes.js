/**
 * Returns `text` as at most `groupCount` groups of four characters, such as "K7QM-2XWD-9RTB".
 * Messaging apps copy a whole message, so a complete code inside longer text is extracted.
 */
export function formatAccessCode(text, groupCount) {
  const completeCode = new RegExp(`\\b[A-Z0-9]{4}(-[A-Z0-9]{4}){${groupCount - 1}}\\b`)
  const characters = (text.match(completeCode)?.[0] ?? text).replace(/[^a-z0-9]/gi, '')
  const groups = characters.toUpperCase().match(/.{1,4}/g) ?? []
  return groups.slice(0, groupCount).join('-')
}
