import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'

/** In the order of the filter. `basePath` is the route under which one record has a screen. */
export const AUDIT_ENTITIES = {
  document: { basePath: '/documents' },
  journal_entry: { icon: 'book-outline', tone: 'accent', basePath: '/books/journal' },
  product: { icon: 'cube-outline', tone: 'info', basePath: '/catalog/products' },
  price_override: { icon: 'pricetag-outline', tone: 'primary' },
  contact: { icon: 'people-outline', tone: 'accent', basePath: '/contacts' },
  member: { icon: 'person-outline', tone: 'accent', basePath: '/settings/members' },
  invite: { icon: 'ticket-outline', tone: 'accent' },
  attendance_record: { icon: 'time-outline', tone: 'warning' },
  compensation_entry: { icon: 'cash-outline', tone: 'success' },
  account: { icon: 'list-outline', tone: 'info', basePath: '/books/accounts' },
  tax_rate: { icon: 'receipt-outline', tone: 'warning' },
  pos: { icon: 'storefront-outline', tone: 'primary', basePath: '/pos' },
  warehouse: { icon: 'file-tray-stacked-outline', tone: 'info' },
  import_run: { icon: 'download-outline', tone: 'success' },
  business: { icon: 'settings-outline', tone: 'neutral' },
}

const UNKNOWN_ENTITY = { icon: 'create-outline', tone: 'neutral' }
const DESTRUCTIVE_ACTIONS = ['delete', 'delete_account', 'cancel', 'reverse']

/** Returns the `IconCircle` props of an event. */
export function getEventAppearance({ entity, action, before, after }) {
  const { type, status } = after ?? before ?? {}
  const { icon, tone } =
    entity === 'document' ? APPEARANCE_BY_TYPE[type] : (AUDIT_ENTITIES[entity] ?? UNKNOWN_ENTITY)
  if (DESTRUCTIVE_ACTIONS.includes(action)) return { icon, tone: 'danger' }
  return { icon, tone: status === 'draft' ? 'neutral' : tone }
}

export function getRecordRoute({ entity, entityId, action }) {
  const basePath = AUDIT_ENTITIES[entity]?.basePath
  return basePath && action !== 'delete' ? `${basePath}/${entityId}` : null
}
