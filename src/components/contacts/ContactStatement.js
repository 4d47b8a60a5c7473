import { Big } from 'big.js'
import { format, parseISO } from 'date-fns'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useContactStatement } from '@/src/api/contacts'
import { EmptyState, ListRow, PagedList } from '@/src/components/common'
import { APPEARANCE_BY_TYPE } from '@/src/components/documents/documentTypes'
import { useFormat } from '@/src/context/SessionContext'

export function ContactStatement({ contact, header, onRefresh }) {
  const { t } = useTranslation('contacts')
  const statement = useContactStatement(contact.id)
  return (
    <PagedList
      query={statement}
      header={header}
      onRefresh={() => Promise.all([statement.refetch(), onRefresh()])}
      getKey={(line) => String(line.sequence)}
      getSectionTitle={(line) => format(parseISO(line.date), 'MMMM yyyy')}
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
  const { formatDate, formatMoney } = useFormat()
  const { documentId, documentType, isCancelled } = line
  const isCharge = Big(line.amount).gt(0)
  const titleKey = `statement.titles.${documentType}_${line.reason ?? line.direction}`
  return (
    <ListRow
      {...APPEARANCE_BY_TYPE[documentType]}
      title={t([titleKey, `codes:${documentType}`])}
      subtitle={[formatDate(line.date), line.documentNumber].filter(Boolean).join(' · ')}
      value={formatMoney(line.amount)}
      valueColor={isCharge ? undefined : 'success'}
      isValueStruck={isCancelled}
      caption={t('statement.balance', { balance: formatMoney(line.runningBalance) })}
      badge={isCancelled ? { label: t('codes:cancelled'), tone: 'danger' } : null}
      onPress={documentId ? () => router.push(`/documents/${documentId}`) : undefined}
    />
  )
}
