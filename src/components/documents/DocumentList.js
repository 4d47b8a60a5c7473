import { useTranslation } from 'react-i18next'
import { useCatalog, useStoredContacts } from '@/src/api/catalog'
import { useDocuments, usePosDestinations } from '@/src/api/documents'
import { useDiscardedDraftIds } from '@/src/api/drafts'
import { EmptyState, PagedList } from '@/src/components/common'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { EMPTY_CATALOG } from '@/src/offline/catalog'
import { findById } from '@/src/utils/records'
import { DocumentRow } from './DocumentRow'
import { listUnsyncedDrafts } from './unsyncedDrafts'

function useUnsyncedDrafts(filters) {
  const { posUnits } = useSession()
  const destinations = usePosDestinations().data ?? posUnits
  const { products } = useCatalog().data ?? EMPTY_CATALOG
  const contacts = useStoredContacts()
  const today = useFormat().getToday()
  const references = { posUnits, destinations, products, contacts, today }
  return listUnsyncedDrafts(useOutboxItems(), filters, references)
}

/**
 * The documents that match `filters` under day headers, after the drafts in the outbox.
 * `isPersisted` keeps them for offline use. `onSelect(document)` replaces opening the document.
 */
export function DocumentList({ filters = {}, header, emptyState, isPersisted, onSelect }) {
  const { t } = useTranslation('documents')
  const { formatDay } = useFormat()
  const query = useDocuments(filters, { isPersisted })
  const unsyncedDrafts = useUnsyncedDrafts(filters)
  const discardedIds = useDiscardedDraftIds()
  const syncedDocuments = (query.data ?? []).filter(
    ({ id }) => !findById(unsyncedDrafts, id) && !discardedIds.includes(id),
  )
  const defaultEmptyState = (
    <EmptyState
      icon="receipt-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  )
  return (
    <PagedList
      query={query}
      items={[...unsyncedDrafts, ...syncedDocuments]}
      header={header}
      emptyState={emptyState ?? defaultEmptyState}
      getSectionTitle={({ date, isUnsynced }) => (isUnsynced ? t('list.onPhone') : formatDay(date))}
      renderRow={(document) => <DocumentRow document={document} onPress={onSelect} />}
    />
  )
}
