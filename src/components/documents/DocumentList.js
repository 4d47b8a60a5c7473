import { useTranslation } from 'react-i18next'
import { EmptyState, PagedList } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { DocumentRow } from './DocumentRow'
import { useDocumentSummaries } from './useDocumentSummaries'

/**
 * The documents that match `filters` under day headers, after the drafts in the outbox.
 * `isPersisted` keeps them for offline use. `onSelect(document)` replaces opening the document.
 */
export function DocumentList({ filters = {}, header, emptyState, isPersisted, onSelect }) {
  const { t } = useTranslation('documents')
  const { formatDay } = useFormat()
  const { query, documents } = useDocumentSummaries(filters, { isPersisted })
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
      items={documents}
      header={header}
      emptyState={emptyState ?? defaultEmptyState}
      getSectionTitle={({ date, isUnsynced }) => (isUnsynced ? t('list.onPhone') : formatDay(date))}
      renderRow={(document) => <DocumentRow document={document} onPress={onSelect} />}
    />
  )
}
