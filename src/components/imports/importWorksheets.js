import { i18n } from '@/src/locales/i18n'
import { buildWorksheet } from '@/src/utils/spreadsheets/worksheet'
import { IMPORT_ENTITIES } from './importEntities'
import { describeRowError, getRowName } from './rowDescriptions'

function buildNamedWorksheet(nameKey, entity, typesByKey, rows) {
  const name = i18n.t(nameKey, { name: i18n.t(`imports:entities.${entity}.name`) })
  const columns = Object.entries(typesByKey).map(([key, type]) => ({ key, type }))
  return buildWorksheet(name, { columns, rows, totals: {} })
}

/** It has no example rows, which would be imported along with the user's own. */
export function buildTemplate(entity) {
  return buildNamedWorksheet('imports:templateName', entity, IMPORT_ENTITIES[entity].columns, [])
}

export function buildErrorList(entity, preview) {
  const rows = preview.rows.flatMap((row) =>
    row.errors.map((error) => {
      const { title, subtitle } = describeRowError(row, error, preview.columns)
      return { error: title, name: getRowName(row), note: subtitle }
    }),
  )
  const typesByKey = { error: 'text', name: 'text', note: 'text' }
  return buildNamedWorksheet('imports:errorListName', entity, typesByKey, rows)
}
