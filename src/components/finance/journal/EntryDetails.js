import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import {
  Banner,
  Column,
  DetailRow,
  Divider,
  FigureCard,
  ListCard,
  ListRow,
  Text,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { buildLedgerRoute } from '../bookRoutes'
import { DebitCreditTable } from '../DebitCreditTable'
import { HEAD_OFFICE_BOOK } from '../useBookFilters'
import { getEntryKind, getEntryTitle, APPEARANCE_BY_SOURCE } from './entrySources'

export function EntryDetails({ entry }) {
  const { t } = useTranslation('finance')
  const { formatDateTime, formatDay, formatMoney } = useFormat()
  const ledgerParams = { book: entry.posId ?? HEAD_OFFICE_BOOK, from: entry.date, to: entry.date }
  const lines = entry.lines.map((line) => ({
    ...line,
    code: line.accountCode,
    name: line.accountName,
  }))
  return (
    <>
      <EntryNotice entry={entry} />
      <FigureCard
        label={getEntryKind(entry)}
        value={formatMoney(entry.total)}
        caption={t('entry.totalCaption')}
      >
        <Text variant="strong">{getEntryTitle(entry)}</Text>
        <Divider />
        <Column gap="xs">
          <DetailRow label={t('columns:date')} value={formatDay(entry.date)} />
          <DetailRow label={t('common:store')} value={entry.posName ?? t('columns:headOffice')} />
          <DetailRow
            label={t('entry.recordedBy')}
            value={entry.createdByName ?? t('common:appName')}
          />
          <DetailRow label={t('entry.recordedAt')} value={formatDateTime(entry.createdAt)} />
        </Column>
      </FigureCard>
      {entry.sourceDocumentId && (
        <ListCard>
          <ListRow
            {...APPEARANCE_BY_SOURCE[entry.source]}
            title={t('entry.openDocument')}
            subtitle={entry.memo}
            onPress={() => router.push(`/documents/${entry.sourceDocumentId}`)}
          />
        </ListCard>
      )}
      <DebitCreditTable
        lines={lines}
        onLinePress={(line) => router.push(buildLedgerRoute(line.accountId, ledgerParams))}
      />
    </>
  )
}

function EntryNotice({ entry: { reversalId, reversedEntryId, source, sourceDocumentId } }) {
  const { t } = useTranslation('finance')
  const relatedEntryId = reversalId ?? reversedEntryId
  if (relatedEntryId) {
    const onPress = () => router.push(`/books/journal/${relatedEntryId}`)
    return (
      <Banner
        tone="warning"
        icon="refresh"
        message={t(reversalId ? 'entry.notices.reversed' : 'entry.notices.reversal')}
        action={{ label: t(reversalId ? 'entry.viewReversal' : 'entry.viewOriginal'), onPress }}
      />
    )
  }
  if (source === 'revaluation')
    return <Banner tone="info" message={t('entry.notices.revaluation')} />
  if (source === 'opening' && sourceDocumentId)
    return <Banner tone="info" message={t('entry.notices.correction')} />
  return null
}
