import account from './account.json'
import attendance from './attendance.json'
import audit from './audit.json'
import auth from './auth.json'
import catalog from './catalog.json'
import codes from './codes.json'
import columns from './columns.json'
import common from './common.json'
import contacts from './contacts.json'
import currencies from './currencies.json'
import dashboards from './dashboards.json'
import documents from './documents.json'
import errors from './errors.json'
import exports from './exports.json'
import finance from './finance.json'
import imports from './imports.json'
import members from './members.json'
import people from './people.json'
import pos from './pos.json'
import reports from './reports.json'
import sales from './sales.json'
import settings from './settings.json'
import statements from './statements.json'
import stock from './stock.json'
import sync from './sync.json'
import tracking from './tracking.json'
import validation from './validation.json'

const areas = {
  account,
  attendance,
  audit,
  auth,
  catalog,
  contacts,
  dashboards,
  documents,
  exports,
  finance,
  imports,
  members,
  people,
  pos,
  reports,
  sales,
  settings,
  statements,
  stock,
  sync,
  tracking,
}

/** An area adds its own error codes, value codes and table columns under a key of that name. */
function mergeNamespace(name, sharedEntries) {
  return Object.assign({}, sharedEntries, ...Object.values(areas).map((area) => area[name]))
}

export const en = {
  ...areas,
  common,
  currencies,
  validation,
  codes: mergeNamespace('codes', codes),
  columns: mergeNamespace('columns', columns),
  errors: mergeNamespace('errors', errors),
}
