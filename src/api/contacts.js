import { MAX_PAGE_SIZE, useApiList, useApiMutation, useApiQuery } from './queries'

// A contact's balance changes with each document that is posted or cancelled.
const entities = ['contact', 'document']

/** @returns {import('./types').ApiList<'ContactResponse'>} */
export function useContacts(filters, options) {
  return useApiList('/contacts', { query: filters, entities, ...options })
}

/**
 * Disabled without an `id`. It has no data offline, or if the member may not read the contact.
 *
 * @returns {import('./types').ApiQuery<'ContactResponse'>}
 */
export function useContact(id, options) {
  const enabled = Boolean(id)
  return useApiQuery('/contacts/{id}', { path: { id }, entities, enabled, ...options })
}

export function useUpdateContact(id) {
  const updateContact = (api, body) => api.patch('/contacts/{id}', { path: { id }, body })
  return useApiMutation(updateContact, ['contact'])
}

export function useDeleteContact(id) {
  return useApiMutation((api) => api.delete('/contacts/{id}', { path: { id } }), ['contact'])
}

/** @returns {import('./types').ApiList<'ContactStatementLine'>} */
export function useContactStatement(id) {
  return useApiList('/contacts/{id}/statement', { path: { id }, entities })
}

/** @returns {import('./types').ApiQuery<'BalanceSummary'>} */
export function useBalanceSummary(type) {
  return useApiQuery('/balances/summary', { query: { type }, entities })
}

/** Resolves to the largest page that the server sends, newest line first. */
export async function fetchLatestStatementLines(api, id) {
  const page = await api.get('/contacts/{id}/statement', {
    path: { id },
    query: { limit: MAX_PAGE_SIZE },
  })
  return page.items
}
