const CUSTOMER_LAYOUT = {
  sheets: ['Customers', 'Archive'],
  sheet: 'Customers',
  headerRow: 1,
  headerCandidates: [{ rowNumber: 1, text: 'Customer, Tel., Mobile' }],
  columns: [
    { letter: 'A', heading: 'Customer', samples: ['Blue Door Bistro', 'Café Lumen'] },
    { letter: 'B', heading: 'Tel.', samples: ['555 0161', '555 0199'] },
    { letter: 'C', heading: 'Mobile', samples: ['555 0700'] },
  ],
  fields: ['name', 'phone', 'email', 'openingBalance'],
  requiredGroups: [['name']],
  mapping: { name: 'A', phone: 'B' },
}

export function buildImportRow(rowNumber, action, fields) {
  return {
    rowNumber,
    action,
    skipReason: null,
    values: {},
    changedFields: [],
    errors: [],
    ...fields,
  }
}

export function buildRowError(field, code, fields) {
  return { field, code, column: 'A', value: null, message: code, details: {}, ...fields }
}

/** A sheet with one row without a name, one new customer, and one with a new phone number. */
export function buildImportReply({ sheet = CUSTOMER_LAYOUT.sheet, mapping, updateExisting } = {}) {
  const isUpdate = updateExisting === 'true'
  return {
    ...CUSTOMER_LAYOUT,
    sheet,
    ...(mapping && { mapping: JSON.parse(mapping) }),
    rows: [
      buildImportRow(4, 'error', { errors: [buildRowError('name', 'field_required')] }),
      buildImportRow(2, 'create', { values: { name: 'Blue Door Bistro', phone: '555 0161' } }),
      buildImportRow(3, isUpdate ? 'update' : 'skip', {
        values: { name: 'Café Lumen', phone: '555 0199' },
        changedFields: ['phone'],
        skipReason: isUpdate ? null : 'existing',
      }),
    ],
    createCount: 1,
    updateCount: Number(isUpdate),
    skipCount: Number(!isUpdate),
    errorCount: 1,
  }
}

const SALE_COLUMNS = [
  { key: 'number', type: 'text', label: null },
  { key: 'date', type: 'date', label: null },
  { key: 'customer', type: 'text', label: null },
  { key: 'total', type: 'money', label: null },
]
const SALE_ROWS = [
  { number: 'OT-S-000001', date: '2027-03-01', customer: 'Café Lumen', total: '69.58' },
  { number: 'OT-S-000002', date: '2027-03-02', customer: null, total: '31.90' },
]

/** Two sales, one on each page. */
export function buildExportPage({ cursor }) {
  return {
    columns: SALE_COLUMNS,
    rows: [SALE_ROWS[cursor ? 1 : 0]],
    totals: {},
    nextCursor: cursor ? null : 'last-page',
    rowCount: cursor ? null : SALE_ROWS.length,
  }
}

export const initialState = {}

export const handlers = {
  'POST /import/{entity}': ({ body }) => buildImportReply(body),
  'GET /export/{entity}': ({ query }) => buildExportPage(query),
}
