import * as account from './account'
import * as catalog from './catalog'
import * as dashboards from './dashboards'
import * as documents from './documents'
import * as finance from './finance'
import * as pos from './pos'
import * as spreadsheets from './spreadsheets'
import * as staff from './staff'

const AREAS = [account, catalog, dashboards, documents, finance, pos, spreadsheets, staff]

export const HANDLERS_BY_ROUTE = Object.assign({}, ...AREAS.map((area) => area.handlers))

export function createState() {
  const initialState = Object.assign(
    { revision: 1, removedIds: [] },
    ...AREAS.map((area) => area.initialState),
  )
  return JSON.parse(JSON.stringify(initialState))
}
