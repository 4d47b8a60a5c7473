import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { parseDecimal } from '@/src/utils/money'
import { useMargin } from './useMargin'

/** The margin that a form's `price` and `cost` texts give. It is hidden until both are above 0. */
export function MarginBanner({ price: priceText, cost: costText, taxRateId }) {
  const { t } = useTranslation('catalog')
  const { formatMoney, formatPercent } = useFormat()
  const [price, cost] = [parseDecimal(priceText), parseDecimal(costText)]
  const { profit, percent, isLoss } = useMargin({ price, cost, taxRateId })
  if (price.lte(0) || cost.lte(0)) return null
  if (isLoss)
    return <Banner tone="warning" message={t('margin.loss', { cost: formatMoney(cost) })} />
  return (
    <Banner
      tone="success"
      icon="trending-up"
      message={t('margin.profit', { profit: formatMoney(profit), percent: formatPercent(percent) })}
    />
  )
}
