import { useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useDocument } from '@/src/api/documents'
import {
  Banner,
  Button,
  Header,
  HeaderAction,
  MenuSheet,
  PendingScreen,
  RefreshErrorBanner,
  Row,
  Screen,
  ScreenContent,
} from '@/src/components/common'
import { DocumentEntries } from '@/src/components/finance/DocumentEntries'
import { ReceiptActions } from '@/src/components/sales/ReceiptActions'
import { spacing } from '@/src/config/theme'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { CancelSheet } from './CancelSheet'
import { DocumentContact } from './DocumentContact'
import { DocumentHistory } from './DocumentHistory'
import { DocumentLines } from './DocumentLines'
import { DocumentNote } from './DocumentNote'
import { DocumentSummary } from './DocumentSummary'
import { DocumentTenders } from './DocumentTenders'
import { DocumentTotals } from './DocumentTotals'
import { RelatedDocuments } from './RelatedDocuments'
import { useDocumentActions } from './useDocumentActions'
import { useDraftPosting } from './useDraftPosting'

const RECEIPT_TYPES = ['sale', 'sale_return']

export function DocumentScreen() {
  const { t } = useTranslation('documents')
  const query = useDocument(useLocalSearchParams().id)
  if (!query.data || query.error?.status === 404) {
    return <PendingScreen title={t('detail.title')} query={query} />
  }
  return <DocumentDetail document={query.data} query={query} />
}

function DocumentDetail({ document, query }) {
  const { t } = useTranslation('documents')
  const { id, type, status } = document
  const posting = useDraftPosting(document)
  const hasQueuedChanges = useOutboxItems().some((item) => item.id === id)
  const cancelSheet = useDisclosure()
  const actions = useDocumentActions(document, {
    // Posting now would book the server's older content.
    onPost: hasQueuedChanges ? undefined : posting.postDraft,
    onCancel: cancelSheet.open,
  })
  const footerActions = actions.filter((action) => action.tone !== 'danger')
  const footer = footerActions.length > 0 && (
    <>
      {posting.errorMessage && <Banner message={posting.errorMessage} />}
      <ActionButtons
        actions={footerActions}
        isDraft={status === 'draft'}
        isLoading={posting.isPending}
      />
    </>
  )
  return (
    <Screen header={<DocumentHeader document={document} actions={actions} />} footer={footer}>
      <ScreenContent onRefresh={query.refetch}>
        {query.isError && <RefreshErrorBanner query={query} />}
        {hasQueuedChanges && <Banner tone="warning" message={t('detail.queuedChanges')} />}
        <DocumentSummary document={document} />
        {document.contactId && <DocumentContact document={document} />}
        <DocumentLines document={document} shortages={posting.shortages} />
        <DocumentTotals document={document} />
        <DocumentTenders document={document} />
        {status === 'posted' && RECEIPT_TYPES.includes(type) && (
          <ReceiptActions document={document} />
        )}
        <DocumentNote document={document} />
        <RelatedDocuments document={document} />
        {status !== 'draft' && <DocumentEntries documentId={id} />}
        <DocumentHistory document={document} />
      </ScreenContent>
      {cancelSheet.isOpen && <CancelSheet document={document} onClose={cancelSheet.close} />}
    </Screen>
  )
}

function DocumentHeader({ document: { type, number, posName }, actions }) {
  const { t } = useTranslation()
  const menu = useDisclosure()
  const reference = number ?? t('codes:draft')
  const menuButton = actions.length > 0 && (
    <HeaderAction icon="ellipsis-horizontal" label={t('more')} onPress={menu.open} />
  )
  return (
    <>
      <Header
        title={t(`codes:${type}`)}
        subtitle={`${reference} · ${posName}`}
        actions={menuButton}
      />
      {menu.isOpen && <MenuSheet title={reference} actions={actions} onClose={menu.close} />}
    </>
  )
}

function ActionButtons({ actions: [mainAction, otherAction], isDraft, isLoading }) {
  // A posted document is finished, so none of its actions is shown as the next step.
  const mainVariant = isDraft ? 'primary' : 'secondary'
  return (
    <Row gap="sm" align="stretch">
      {otherAction && (
        <ActionButton action={otherAction} variant="secondary" isDisabled={isLoading} />
      )}
      <ActionButton action={mainAction} variant={mainVariant} isLoading={isLoading} />
    </Row>
  )
}

function ActionButton({ action: { title, icon, onPress }, ...props }) {
  const style = { paddingHorizontal: spacing.sm }
  return <Button label={title} icon={icon} onPress={onPress} style={style} isFlexible {...props} />
}
