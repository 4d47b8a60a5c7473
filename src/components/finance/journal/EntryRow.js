import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getEntryTitle, APPEARANCE_BY_SOURCE } from './entrySources'

const REVERSAL_APPEARANCE = { icon: 'refresh-outline', tone: 'danger' }

export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation('finance')
  const { formatMoney } = useFormat()
  const isReversal = Boolean(entry.reversedEntryId)
  const kind = t(isReversal ? 'entry.reversal' : `codes:${entry.source}`)
  return (
    <ListRow
      {...(isReversal ? REVERSAL_APPEARANCE : APPEARANCE_BY_SOURCE[entry.source])}
      title={getEntryTitle(entry)}
      subtitle={`${kind} · ${entry.posName ?? t('columns:headOffice')}`}
      value={formatMoney(entry.total)}
      isValueStruck={Boolean(entry.reversalId)}
      badge={entry.reversalId ? { label: t('entry.reversed'), tone: 'danger' } : null}
      onPress={() => router.push(`/books/journal/${entry.id}`)}
      {...rowProps}
    />
  )
}
