/** Returns the groups of which one field is required, but none is mapped. */
export function listUnmappedGroups(requiredGroups, mapping) {
  return requiredGroups.filter((group) => !group.some((field) => field in mapping))
}

/** Gives `field` the column `letter`, which any other field loses. Null leaves it unmapped. */
export function assignColumn(mapping, field, letter) {
  const entries = Object.entries(mapping).filter(
    ([otherField, otherLetter]) => otherField !== field && otherLetter !== letter,
  )
  return Object.fromEntries(letter ? [...entries, [field, letter]] : entries)
}
