import { Big } from 'big.js'
import { format, parseISO } from 'date-fns'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useContactStatement } from '@/src/api/contacts'
import { EmptyState, ListRow, PagedList } from '@/src/components/common'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { useFormat } from '@/src/context/SessionContext'
import { formatMonthAndYear } from '@/src/utils/dateFormat'
import { getStatementLineTitle } from './balances'
import { ShareStatementButton } from './ShareStatementButton'

export function ContactStatement({ contact, header, onRefresh }) {
  const { t } = useTranslation('contacts')
  const statement = useContactStatement(contact.id)
  return (
    <PagedList
      query={statement}
      header={
        <>
          {header}
          {statement.data?.length > 0 && <ShareStatementButton contact={contact} />}
        </>
      }
      onRefresh={() => Promise.all([statement.refetch(), onRefresh()])}
      getKey={(line) => String(line.sequence)}
      getSectionTitle={(line) => formatMonthAndYear(line.date)}
      renderRow={(line) => <StatementRow line={line} />}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t('statement.emptyTitle')}
          message={t('statement.emptyMessage', { context: contact.type })}
        />
      }
    />
  )
}

function StatementRow({ line }) {
  const { t } = useTranslation('contacts')
  const { formatMoney } = useFormat()
  const { documentId, documentType, isCancelled } = line
  const isCharge = Big(line.amount).gt(0)
  // The section title gives the year.
  const day = format(parseISO(line.date), 'd MMM')
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[documentType]}
      title={getStatementLineTitle(line)}
      subtitle={[day, line.documentNumber].filter(Boolean).join(' · ')}
      value={formatMoney(line.amount)}
      valueColor={isCharge ? undefined : 'success'}
      isValueStruck={isCancelled}
      caption={t('statement.balance', { balance: formatMoney(line.runningBalance) })}
      badge={isCancelled ? { label: t('codes:cancelled'), tone: 'danger' } : null}
      onPress={documentId ? () => router.push(`/documents/${documentId}`) : undefined}
    />
  )
}
