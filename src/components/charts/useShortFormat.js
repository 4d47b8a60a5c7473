import { useTranslation } from 'react-i18next'
import { useFormat } from '@/src/context/SessionContext'

/** Returns `formatShort(value, type)`, which abbreviates a value of the server's `ValueType`. */
export function useShortFormat() {
  const { t } = useTranslation()
  const { formatCompactMoney, formatCompactNumber } = useFormat()
  const formattersByType = {
    money: formatCompactMoney,
    percent: (value) => `${formatCompactNumber(value)}%`,
    hours: (value) => t('hours', { hours: formatCompactNumber(value) }),
  }
  return (value, type) => (formattersByType[type] ?? formatCompactNumber)(value)
}
