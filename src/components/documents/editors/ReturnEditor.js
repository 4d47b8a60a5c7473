import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { useContact } from '@/src/api/contacts'
import { useDocument } from '@/src/api/documents'
import { Card, DetailRow, ListCard, ListRow, PendingScreen, Text } from '@/src/components/common'
import { HomeRedirect } from '@/src/components/navigation/HomeRedirect'
import { useFormat } from '@/src/context/SessionContext'
import { describeBalance } from '../balances'
import { getDocumentTitle } from '../documentLabels'
import { APPEARANCE_BY_TYPE } from '../documentTypes'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields } from '../editing/HeaderFields'
import { SettlementSection } from '../editing/SettlementSection'
import {
  buildTenderContents,
  createTender,
  fillRemainder,
  readSettlementTenders,
} from '../editing/tenders'
import { useDraftForm } from '../editing/useDraftForm'
import { calculateRefund } from './refunds'
import { ReturnLines } from './ReturnLines'

const FIELDS = ['warehouseId', 'lines', 'tenders']

export function ReturnEditor({ draft }) {
  const { t } = useTranslation('documents')
  const { type, originalDocumentId } = draft.content
  const original = useDocument(originalDocumentId)
  if (!originalDocumentId) return <HomeRedirect />
  if (original.data) return <ReturnForm draft={draft} original={original.data} />
  return <PendingScreen title={t(`editor.titles.${type}`)} navigation="close" query={original} />
}

/** A new return is refunded as the original was paid, or on account if that left a debt. */
function getInitialValues(draft, original) {
  const { posId, warehouseId, tenders, tenderTotal, total } = original
  if (draft.isSaved) return { posId, tenders: readSettlementTenders(draft) }
  const isPaidInFull = Big(tenderTotal).eq(total)
  return { posId, warehouseId, tenders: isPaidInFull ? [createTender(tenders[0]?.method)] : [] }
}

function ReturnForm({ draft, original }) {
  const { t } = useTranslation('documents')
  const { formatMoney } = useFormat()
  const editor = useDraftForm(draft, FIELDS, getInitialValues(draft, original))
  const { type, lines } = editor.values
  const total = calculateRefund(original, lines)
  const settlement = { total, requiresFullPayment: !original.contactId }

  const buildContent = (values) => ({
    ...values,
    originalDocumentId: original.id,
    tenders: buildTenderContents(fillRemainder(values.tenders, total)),
  })
  return (
    <EditorLayout
      editor={editor}
      subtitle={`${original.number} · ${original.posName}`}
      buildContent={buildContent}
      {...settlement}
    >
      <OriginalCard original={original} />
      <ReturnLines editor={editor} original={original} />
      <Card gap="xs">
        <DetailRow
          label={t('detail.amount', { context: type })}
          value={formatMoney(total)}
          isTotal
        />
        <Text variant="caption" color="textMuted">
          {t('returns.refundHint')}
        </Text>
      </Card>
      <SettlementSection {...settlement} />
      <HeaderFields hasWarehouse />
    </EditorLayout>
  )
}

function OriginalCard({ original }) {
  const formatters = useFormat()
  const contact = useContact(original.contactId).data
  return (
    <ListCard>
      <ListRow
        {...APPEARANCE_BY_TYPE[original.type]}
        title={getDocumentTitle(original, formatters)}
        subtitle={contact && describeBalance(contact, formatters)}
        value={formatters.formatMoney(original.total)}
        caption={formatters.formatDay(original.date)}
      />
    </ListCard>
  )
}
