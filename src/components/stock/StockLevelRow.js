import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'

const TONES_BY_STATUS = { oversold: 'danger', out: 'danger', low: 'warning' }

function getStockStatus({ quantity, isLow }) {
  if (Big(quantity).lt(0)) return 'oversold'
  if (!isLow) return null
  return Big(quantity).eq(0) ? 'out' : 'low'
}

/** A level's quantity with its value or warning. It opens the level's movements. */
export function StockLevelRow({ level, ...rowProps }) {
  const { t } = useTranslation('stock')
  const { formatMoney, formatQuantity } = useFormat()
  const { productId, warehouseId } = level
  const status = getStockStatus(level)
  return (
    <ListRow
      value={formatQuantity(level.quantity, level.unit)}
      caption={formatMoney(level.value)}
      badge={status && { label: t(`status.${status}`), tone: TONES_BY_STATUS[status] }}
      onPress={() =>
        router.push({ pathname: '/stock/movements', params: { productId, warehouseId } })
      }
      {...rowProps}
    />
  )
}
