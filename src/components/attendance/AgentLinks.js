import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDocuments } from '@/src/api/documents'
import { useDiscardedDraftIds } from '@/src/api/drafts'
import { MAX_PAGE_SIZE } from '@/src/api/queries'
import { ListCard, ListRow } from '@/src/components/common'
import { useOutboxItems } from '@/src/context/OutboxContext'

function useDraftCounts() {
  const filters = { status: 'draft', limit: MAX_PAGE_SIZE }
  const syncedDrafts = useDocuments(filters, { isPersisted: true }).data ?? []
  const unsyncedDrafts = useOutboxItems().filter((item) => item.kind === 'draft')
  const draftIds = new Set([...syncedDrafts, ...unsyncedDrafts].map((draft) => draft.id))
  useDiscardedDraftIds().forEach((id) => draftIds.delete(id))
  return { draftCount: draftIds.size, unsyncedCount: unsyncedDrafts.length }
}

const openDocuments = (params) => router.push({ pathname: '/documents', params })

/** An agent's drafts that are still to post, own sales and own customers. */
export function AgentLinks() {
  const { t } = useTranslation('attendance', { keyPrefix: 'links' })
  const { draftCount, unsyncedCount } = useDraftCounts()
  return (
    <ListCard>
      {draftCount > 0 && (
        <ListRow
          icon={unsyncedCount > 0 ? 'cloud-upload-outline' : 'document-text-outline'}
          tone="warning"
          title={t('draftCount', { count: draftCount })}
          subtitle={unsyncedCount > 0 ? t('unsyncedCount', { unsyncedCount }) : t('draftsHint')}
          onPress={() => openDocuments({ status: 'draft', title: t('drafts') })}
        />
      )}
      <ListRow
        icon="receipt-outline"
        title={t('sales')}
        subtitle={t('salesHint')}
        onPress={() => openDocuments({ title: t('sales') })}
      />
      <ListRow
        icon="people-outline"
        tone="accent"
        title={t('customers')}
        subtitle={t('customersHint')}
        onPress={() => router.push('/contacts')}
      />
    </ListCard>
  )
}
