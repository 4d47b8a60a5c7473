import { i18n } from '@/src/locales/i18n'
import { IMPORT_ENTITIES } from './importEntities'

const t = i18n.getFixedT(null, 'imports')

/** A field's label for use inside a sentence: "tax number", but "SKU". */
export function getFieldNoun(field) {
  const label = t(`columns:${field}`)
  return label === label.toUpperCase() ? label : label.toLowerCase()
}

export function getRowName({ values }) {
  return values.name ?? values.product
}

/** Formats an error as its row and cause, then its column, value and remedy. */
export function describeRowError({ rowNumber }, error, columns) {
  const { field, code, details } = error
  const options = { context: field, replace: { ...details, field: getFieldNoun(field) } }
  const cause = t([`causes.${code}`, 'causes.invalid_value'], options)
  const cell = describeCell(error, columns)
  const hasRemedy = i18n.exists(`imports:remedies.${code}`, options)
  return {
    title: t('rowError', { rowNumber, cause }),
    subtitle: hasRemedy ? `${cell}. ${t(`remedies.${code}`, options)}` : cell,
  }
}

function describeCell({ field, column: letter, value }, columns) {
  if (letter === null) return t('cell.unmapped', { field: getFieldNoun(field) })
  const { heading } = columns.find((candidate) => candidate.letter === letter)
  const column = t(heading ? 'cell.namedColumn' : 'column', { letter, heading })
  return t(value === null ? 'cell.empty' : 'cell.filled', { column, value })
}

/** Describes why a valid row is skipped, what it changes, or else its main values. */
export function describeRow({ rowNumber, skipReason, changedFields, values }, entity, formatValue) {
  const { columns, summaryFields } = IMPORT_ENTITIES[entity]
  const fields = changedFields.map(getFieldNoun).join(', ')
  const joinParts = (...parts) => [t('row', { rowNumber }), ...parts].join(' · ')
  if (skipReason) return joinParts(t(`skipReasons.${skipReason}`, { fields }))
  if (fields) return joinParts(t('review.changes', { fields }))
  const filledFields = summaryFields.filter((field) => field in values)
  return joinParts(...filledFields.map((field) => formatValue(values[field], columns[field])))
}
