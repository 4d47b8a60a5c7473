import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Row,
  Sheet,
} from '@/src/components/common'
import { useDraftDeletion } from '@/src/components/documents/useDraftDeletion'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useDraftSales } from './useDraftSales'

/** Counts the draft sales of a POS, and opens their list. */
export function DraftsButton({ posId }) {
  const { t } = useTranslation('sales')
  const { query, documents: drafts } = useDraftSales(posId)
  const sheet = useDisclosure()

  function resumeDraft(draftId) {
    sheet.close()
    router.setParams({ draftId })
  }

  const emptyState = (
    <EmptyState
      icon="pause-circle-outline"
      title={t('drafts.emptyTitle')}
      message={t('drafts.emptyMessage')}
    />
  )
  return (
    <>
      <Button
        variant="secondary"
        label={t(query.hasNextPage ? 'drafts.partialCount' : 'drafts.count', {
          count: drafts.length,
        })}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet isFullHeight title={t('drafts.title')} onClose={sheet.close}>
          <PagedList
            query={query}
            items={drafts}
            emptyState={emptyState}
            renderRow={(draft) => <DraftRow draft={draft} onResume={resumeDraft} />}
          />
        </Sheet>
      )}
    </>
  )
}

function DraftRow({ draft, onResume }) {
  const { t } = useTranslation('sales')
  const { formatDateTime, formatMoney } = useFormat()
  const deleteDraft = useDraftDeletion()
  const name = draft.contactName ?? t('customer.walkIn')
  const { productName, lineCount } = draft.lineSummary ?? {}
  const unsyncedBadge = { label: t('documents:list.unsynced'), tone: 'warning' }
  return (
    <Row gap="xs">
      <ListRow
        title={name}
        subtitle={productName && t('drafts.lines', { productName, count: lineCount - 1 })}
        value={formatMoney(draft.total)}
        caption={formatDateTime(draft.recordedAt)}
        badge={draft.isUnsynced && unsyncedBadge}
        onPress={() => onResume(draft.id)}
        style={styles.summary}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="textMuted"
        label={t('drafts.deleteNamed', { name })}
        onPress={() => deleteDraft(draft.id)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingRight: 0 } })
