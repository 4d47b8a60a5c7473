import { normalizeSearchText } from '../search'
import { writeCsv } from './csv'
import { writeXlsx } from './xlsx'

/** By file extension. A file is built in the phone's memory, which sets `maxRowCount`. */
export const FILE_FORMATS = {
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    maxRowCount: 20_000,
    writeContent: writeXlsx,
  },
  csv: { mimeType: 'text/csv', maxRowCount: 100_000, writeContent: writeCsv },
}

/** Joins the non-empty `parts` into a name that every file system and mail program accepts. */
export function buildFileName(parts, format) {
  const words = normalizeSearchText(parts.filter(Boolean).join(' ')).match(/[a-z0-9]+/g)
  return `${words?.join('-') ?? 'export'}.${format}`
}
