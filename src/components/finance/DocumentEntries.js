import { useTranslation } from 'react-i18next'
import { useJournalEntries } from '@/src/api/journals'
import { Banner, ListCard, Section } from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { EntryRow } from './journal/EntryRow'
import { getEntryKind } from './journal/entrySources'

/** A document's journal entries. Renders nothing if it has none or the member may not see them. */
export function DocumentEntries({ documentId }) {
  const { t } = useTranslation('finance')
  const { formatDate } = useFormat()
  const enabled = useSession().can('manage')
  const entries = useJournalEntries({ sourceDocumentId: documentId }, { enabled })

  if (entries.isLoadingError) {
    const retryAction = { label: t('common:retry'), onPress: () => entries.refetch() }
    return <Banner tone="warning" message={t('documentEntries.error')} action={retryAction} />
  }
  if (!entries.data?.length) return null
  return (
    <Section title={t('documentEntries.title')}>
      <ListCard>
        {entries.data.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            icon="book-outline"
            title={getEntryKind(entry)}
            subtitle={`${formatDate(entry.date)} · ${entry.posName}`}
          />
        ))}
      </ListCard>
    </Section>
  )
}
