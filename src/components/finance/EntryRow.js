import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { getEntryTitle, getReversalBadge, ICONS_BY_SOURCE } from './entrySources'

export function EntryRow({ entry, ...rowProps }) {
  const { t } = useTranslation('finance')
  const { formatMoney } = useFormat()
  return (
    <ListRow
      {...ICONS_BY_SOURCE[entry.source]}
      title={getEntryTitle(entry)}
      subtitle={`${t(`codes:${entry.source}`)} · ${entry.posName ?? t('columns:headOffice')}`}
      value={formatMoney(entry.total)}
      isValueStruck={Boolean(entry.reversalId)}
      badge={getReversalBadge(entry)}
      onPress={() => router.push(`/books/entries/${entry.id}`)}
      {...rowProps}
    />
  )
}
