import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { calculatePriceChangePercent } from '../margins'

/** One result of `usePrices`, compared with the base price. `description` precedes its date. */
export function PriceRow({ price: { price, product, status, validFrom }, description, ...props }) {
  const { t } = useTranslation('catalog')
  const { formatDate, formatMoney, formatPercent } = useFormat()
  const changePercent = calculatePriceChangePercent(price, product.basePrice)
  const dateKey = status === 'scheduled' ? 'prices.starts' : 'prices.from'

  function getBadge() {
    if (!changePercent || status === 'replaced') return null
    const percent = formatPercent(Math.abs(changePercent))
    return changePercent < 0
      ? { label: t('prices.below', { percent }), tone: 'success' }
      : { label: t('prices.above', { percent }), tone: 'info' }
  }

  return (
    <ListRow
      subtitle={`${description}\n${t(dateKey, { date: formatDate(validFrom) })}`}
      value={formatMoney(price)}
      valueColor={status === 'scheduled' ? 'textMuted' : undefined}
      isValueStruck={status === 'replaced'}
      badge={getBadge()}
      {...props}
    />
  )
}
