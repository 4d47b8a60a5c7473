import { ApiError } from './ApiError'

/**
 * Resolves to the table of a report or export route with the rows of all its pages. Rejects with
 * `export_too_large` as soon as it is known to pass `maxRowCount`. After each page it calls
 * `onProgress({ loadedCount, rowCount })`; only an export knows its `rowCount` in advance.
 *
 * @returns {Promise<import('./types').Schemas['Table']>}
 */
export async function fetchCompleteTable(api, { route, path, query }, options) {
  const { maxRowCount, onProgress, signal } = options
  const fetchPage = (cursor) => api.get(route, { path, query: { ...query, cursor } })
  const firstPage = await fetchPage()
  const { rowCount } = firstPage
  const rows = []

  for (let page = firstPage; page; page = page.nextCursor && (await fetchPage(page.nextCursor))) {
    if (signal.aborted) throw new Error(`GET ${route} was aborted`)
    rows.push(...page.rows)
    if (Math.max(rowCount ?? 0, rows.length) > maxRowCount) {
      throw new ApiError({ status: 413, code: 'export_too_large', details: { maxRowCount } })
    }
    onProgress({ loadedCount: rows.length, rowCount: page.nextCursor ? rowCount : rows.length })
  }
  return { ...firstPage, rows }
}
