import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useReverseCompensationEntry } from '@/src/api/compensation'
import { Banner, Button, Card, DetailRow, ListCard, ListRow, Sheet } from '@/src/components/common'
import { canSupervise } from '@/src/config/permissions'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { getCompensationTitle, getDocumentNumber } from './payLabels'

export function CompensationSheet({ entry, member, onClose }) {
  const { t } = useTranslation('people')
  const { can, member: viewer, posUnits } = useSession()
  const { formatDay, formatMoney } = useFormat()
  const pos = findById(posUnits, entry.posId)
  const documentNumber = getDocumentNumber(entry)
  const isReversible = Boolean(entry.createdBy) && !entry.reversedEntryId && !entry.isReversed
  // A negative commission may come from a return, which an agent cannot open.
  const canOpenDocument = can(entry.amount.startsWith('-') ? 'manage' : 'sell')

  function openDocument() {
    onClose()
    router.push(`/documents/${entry.sourceDocumentId}`)
  }

  const footer = isReversible && canSupervise(viewer, member) && (
    <ReverseButton entry={entry} onReversed={onClose} />
  )
  return (
    <Sheet title={getCompensationTitle(entry)} footer={footer} onClose={onClose}>
      {entry.isReversed && <Banner tone="info" message={t('entry.reversedMessage')} />}
      <Card gap="sm">
        <DetailRow label={t('columns:date')} value={formatDay(entry.date)} />
        {pos && <DetailRow label={t('common:store')} value={pos.name} />}
        {entry.method && <DetailRow label={t('pay.method')} value={t(`codes:${entry.method}`)} />}
        {entry.note && !documentNumber && <DetailRow label={t('pay.note')} value={entry.note} />}
        <DetailRow label={t('columns:amount')} value={formatMoney(entry.amount)} isTotal />
      </Card>
      {documentNumber && canOpenDocument && (
        <ListCard>
          <ListRow
            icon="receipt-outline"
            title={t('entry.openDocument', { number: documentNumber })}
            onPress={openDocument}
          />
        </ListCard>
      )}
    </Sheet>
  )
}

function ReverseButton({ entry, onReversed }) {
  const { t } = useTranslation('people', { keyPrefix: 'reversal' })
  const { formatMoney } = useFormat()
  const { requestConfirmation, showError, showSuccess } = useFeedback()
  const reverseEntry = useReverseCompensationEntry(entry.id)

  function confirmReversal() {
    showSuccess(t('done'))
    onReversed()
  }

  async function requestReversal() {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t(entry.method ? 'payoutMessage' : 'message', { amount: formatMoney(entry.amount) }),
      confirmLabel: t('confirm'),
      isDestructive: true,
    })
    if (isConfirmed) await reverseEntry.mutateAsync().then(confirmReversal, showError)
  }

  return (
    <Button
      label={t('action')}
      icon="arrow-undo-outline"
      variant="danger"
      isLoading={reverseEntry.isPending}
      onPress={requestReversal}
    />
  )
}
