// These tables only decide what the app shows. The server enforces the same rules.

const ADMINS = ['admin']
const MANAGERS = [...ADMINS, 'manager']
const SELLERS = [...MANAGERS, 'agent']
const ALL_ROLES = [...SELLERS, 'employee']

const ROLES_BY_PERMISSION = { administer: ADMINS, manage: MANAGERS, sell: SELLERS }

const ROLES_BY_TAB = {
  index: ALL_ROLES,
  operations: MANAGERS,
  people: MANAGERS,
  finance: MANAGERS,
  more: MANAGERS,
  sell: ['agent'],
  me: ['agent', 'employee'],
}

// The longest matching path under app/(member)/ applies. A route with no match is for admins.
const ROLES_BY_ROUTE = {
  '(tabs)': ALL_ROLES,
  account: ALL_ROLES,
  sync: ALL_ROLES,
  sale: SELLERS,
  documents: SELLERS,
  contacts: SELLERS,
  stock: MANAGERS,
  pos: MANAGERS,
  catalog: MANAGERS,
  'catalog/edit': ADMINS,
  reports: MANAGERS,
  books: MANAGERS,
  'books/edit': ADMINS,
  staff: MANAGERS,
  work: MANAGERS,
  export: MANAGERS,
}

/** @param {'administer' | 'manage' | 'sell'} permission */
export function hasPermission(role, permission) {
  return ROLES_BY_PERMISSION[permission].includes(role)
}

/** Whether `viewer` may change the attendance and pay of a `member` whom they can see. */
export function canSupervise(viewer, member) {
  return hasPermission(viewer.role, viewer.id === member.id ? 'administer' : 'manage')
}

export function canOpenTab(role, tabName) {
  return ROLES_BY_TAB[tabName].includes(role)
}

export function canOpenRoute(role, routeName) {
  const segments = routeName.split('/')
  while (segments.length > 0 && !ROLES_BY_ROUTE[segments.join('/')]) segments.pop()
  return (ROLES_BY_ROUTE[segments.join('/')] ?? ADMINS).includes(role)
}
