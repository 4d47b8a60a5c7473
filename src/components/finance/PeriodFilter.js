import { useTranslation } from 'react-i18next'
import { DateRangeFilter } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { MIN_DATE } from './bookDates'

/** The header pill of a `useAccountingPeriod` result. */
export function PeriodFilter({ period }) {
  const { t } = useTranslation('finance')
  const { formatDate } = useFormat()
  const label = period.from === MIN_DATE ? t('upTo', { day: formatDate(period.to) }) : undefined
  return <DateRangeFilter range={period} label={label} />
}
