import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { Icon, ListRow, ProductAvatar } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

/** One line of `buildCountReview`. */
export function DifferenceRow({ line, product: { name, unit }, onPress }) {
  const { t } = useTranslation('stock')
  const { formatMoney, formatQuantity, formatSignedMoney, formatSignedQuantity } = useFormat()
  const { section, difference, movedQuantity, needsCost } = line
  const comparison = t(`review.lines.${needsCost ? 'matching' : section}`, {
    quantity: formatQuantity(line.quantity),
    expected: formatQuantity(line.expectedQuantity),
    cost: formatMoney(line.unitCost),
  })
  const movement = t('review.moved', { quantity: formatSignedQuantity(movedQuantity, unit) })
  const result =
    section === 'matching'
      ? { trailing: <Icon name="checkmark-circle" size={22} color="success" /> }
      : {
          value: formatSignedQuantity(difference, unit),
          valueColor: Big(difference).lt(0) ? 'danger' : 'success',
          caption: formatSignedMoney(line.value),
          badge: needsCost ? { label: t('review.needsCost'), tone: 'warning' } : null,
        }
  return (
    <ListRow
      leading={<ProductAvatar name={name} />}
      title={name}
      subtitle={Big(movedQuantity).eq(0) ? comparison : `${comparison}\n${movement}`}
      onPress={onPress}
      {...result}
    />
  )
}
