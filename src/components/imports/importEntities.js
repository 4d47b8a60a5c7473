const CONTACT_COLUMNS = { name: 'text', phone: 'text', email: 'text', taxNumber: 'text' }
const BALANCE_COLUMNS = { openingBalance: 'money', openingBalanceDate: 'date' }
const CONTACT_SUMMARY_FIELDS = ['phone', 'openingBalance']

/**
 * `columns` are the template's fields with their value types. `summaryFields` describe a row in the
 * preview, and `route` lists the imported records.
 */
export const IMPORT_ENTITIES = {
  products: {
    icon: 'pricetags-outline',
    tone: 'primary',
    columns: {
      name: 'text',
      basePrice: 'money',
      sku: 'text',
      barcode: 'text',
      category: 'text',
      unit: 'text',
      kind: 'text',
      cost: 'money',
      taxRate: 'percent',
      reorderLevel: 'quantity',
    },
    summaryFields: ['basePrice', 'sku', 'taxRate'],
    route: '/catalog',
  },
  customers: {
    icon: 'people-outline',
    tone: 'accent',
    columns: { ...CONTACT_COLUMNS, agent: 'text', ...BALANCE_COLUMNS },
    summaryFields: CONTACT_SUMMARY_FIELDS,
    route: '/contacts',
  },
  suppliers: {
    icon: 'business-outline',
    tone: 'info',
    columns: { ...CONTACT_COLUMNS, ...BALANCE_COLUMNS },
    summaryFields: CONTACT_SUMMARY_FIELDS,
    route: '/contacts?type=supplier',
  },
  'price-overrides': {
    icon: 'ticket-outline',
    tone: 'warning',
    columns: {
      product: 'text',
      price: 'money',
      customer: 'text',
      agent: 'text',
      pos: 'text',
      validFrom: 'date',
    },
    summaryFields: ['price', 'customer', 'agent', 'pos', 'validFrom'],
    route: '/catalog',
  },
  'opening-stock': {
    icon: 'cube-outline',
    tone: 'success',
    columns: { product: 'text', quantity: 'quantity', unitCost: 'money' },
    summaryFields: ['quantity', 'unitCost'],
    route: '/stock',
  },
}
