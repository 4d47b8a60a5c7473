import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import {
  getBalanceChange,
  getCompensationKind,
  getCompensationTitle,
  getDocumentNumber,
} from './payLabels'

const APPEARANCE_BY_KIND = {
  wages: { icon: 'time-outline', tone: 'primary' },
  salary: { icon: 'calendar-outline', tone: 'primary' },
  commission: { icon: 'trending-up-outline', tone: 'success' },
  bonus: { icon: 'gift-outline', tone: 'accent' },
  paid: { icon: 'cash-outline', tone: 'info' },
  advance: { icon: 'hourglass-outline', tone: 'warning' },
}

export function CompensationRow({ entry, onPress }) {
  const { t } = useTranslation('people')
  const { formatDay, formatSignedMoney } = useFormat()
  const change = getBalanceChange(entry)
  const source = entry.method ? t(`codes:${entry.method}`) : getDocumentNumber(entry)
  const details = [formatDay(entry.date), source]

  return (
    <ListRow
      {...APPEARANCE_BY_KIND[getCompensationKind(entry)]}
      title={getCompensationTitle(entry)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatSignedMoney(change)}
      valueColor={change.gt(0) ? 'success' : 'text'}
      badge={entry.isReversed && { label: t('entry.reversed'), tone: 'neutral' }}
      onPress={onPress}
    />
  )
}
