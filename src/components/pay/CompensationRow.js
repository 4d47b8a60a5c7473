import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { i18n } from '@/src/locales/i18n'
import { getBalanceChange, getDocumentNumber, getEntryKind } from './payLabels'

const APPEARANCES_BY_KIND = {
  wages: { icon: 'time-outline', tone: 'primary' },
  salary: { icon: 'calendar-outline', tone: 'primary' },
  commission: { icon: 'trending-up-outline', tone: 'success' },
  bonus: { icon: 'gift-outline', tone: 'accent' },
  paid: { icon: 'cash-outline', tone: 'info' },
  advance: { icon: 'hourglass-outline', tone: 'warning' },
}

export function getEntryTitle(entry) {
  const context = Big(entry.amount).lt(0) ? 'negative' : undefined
  return i18n.t(`people:entryKinds.${getEntryKind(entry)}`, { context })
}

export function CompensationRow({ entry, onPress }) {
  const { t } = useTranslation('people')
  const { formatDay, formatMoney } = useFormat()
  const change = getBalanceChange(entry)
  const source = entry.method ? t(`codes:${entry.method}`) : getDocumentNumber(entry)
  const details = [formatDay(entry.date), source]

  return (
    <ListRow
      {...APPEARANCES_BY_KIND[getEntryKind(entry)]}
      title={getEntryTitle(entry)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={(change.gt(0) ? '+' : '') + formatMoney(change)}
      valueColor={change.gt(0) ? 'success' : 'text'}
      badge={entry.isReversed && { label: t('entry.reversed'), tone: 'neutral' }}
      onPress={onPress}
    />
  )
}
