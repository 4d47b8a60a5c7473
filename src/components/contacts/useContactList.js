import { useStoredContacts } from '@/src/api/catalog'
import { useContacts } from '@/src/api/contacts'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useSession } from '@/src/context/SessionContext'
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { findById } from '@/src/utils/records'
import { filterBySearch } from '@/src/utils/search'

/** An inactive contact can still have a balance, so `open` includes them. */
export const CONTACT_FILTERS = {
  all: { active: true },
  open: { hasBalance: true },
  inactive: { active: false },
}

const NO_CONTACTS = []

/** The stored contacts that the member may open. An agent's phone also names other customers. */
export function useOwnStoredContacts() {
  const { can, member } = useSession()
  const contacts = useStoredContacts()
  const outboxItems = useOutboxItems()
  if (can('manage')) return contacts
  return contacts.filter(({ id, agentId }) => agentId === member.id || findById(outboxItems, id))
}

/** The server's contacts or, while it is unreachable, the stored ones with any loaded balances. */
export function useContactList({ type, filterName, search }) {
  const filter = CONTACT_FILTERS[filterName]
  const isOnline = useIsOnline()
  const storedContacts = useOwnStoredContacts()
  const keepSameType = (previous) =>
    isOnline && previous?.pages[0].items[0]?.type === type ? previous : undefined
  const query = useContacts(
    { type, search: useDebouncedValue(search), ...filter },
    { placeholderData: keepSameType },
  )
  const loadedContacts = query.data ?? NO_CONTACTS
  const isUnreachable = !isOnline || query.error?.isTransient
  if (!isUnreachable || filter.hasBalance) return { query, contacts: loadedContacts }

  const contacts = filterBySearch(storedContacts, search)
    .filter((contact) => contact.type === type && contact.active === filter.active)
    .map((contact) => findById(loadedContacts, contact.id) ?? contact)
  return { query, contacts }
}
