import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Badge } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

const APPEARANCE_BY_DIRECTION = {
  in: { icon: 'arrow-up', tone: 'success' },
  out: { icon: 'arrow-down', tone: 'danger' },
}

/** Badges for the direction, price source, discount and returned quantity of `line`. */
export function LineBadges({ type, line }) {
  const { t } = useTranslation('documents')
  const { formatPercent, formatQuantity } = useFormat()
  const { direction, priceSource, discountPercent = 0, returnedQuantity = 0 } = line
  return (
    <>
      {type === 'adjustment' && (
        <Badge label={t(`codes:${direction}`)} {...APPEARANCE_BY_DIRECTION[direction]} />
      )}
      {type === 'sale' && priceSource !== 'base' && (
        <Badge label={t(`sales:priceSources.${priceSource}`)} tone="accent" />
      )}
      {Big(discountPercent).gt(0) && (
        <Badge
          label={t('sales:line.off', { percent: formatPercent(discountPercent) })}
          tone="success"
        />
      )}
      {Big(returnedQuantity).gt(0) && (
        <Badge
          label={t('detail.returned', { quantity: formatQuantity(returnedQuantity) })}
          tone="danger"
        />
      )}
    </>
  )
}
