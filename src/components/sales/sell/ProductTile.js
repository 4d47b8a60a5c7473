import { Big } from 'big.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Badge, ProductAvatar, Text, Touchable } from '@/src/components/common'
import { radius, spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { sumProductQuantity } from '../state/cart'
import { useCartValue } from '../state/useCart'

export const TILE_MARGIN = spacing.md / 2
const MAX_LARGE_PRICE_LENGTH = 14

/** Returns `{ label, tone }`, with a `tone` only when stock is low or out. */
function describeStock({ kind, unit, reorderLevel }, stockQuantity, { t, formatQuantity }) {
  if (kind === 'service') return { label: t('codes:service') }
  if (stockQuantity === undefined) return {}
  if (Big(stockQuantity).lte(0)) return { label: t('tile.soldOut'), tone: 'danger' }
  const quantity = formatQuantity(stockQuantity, unit)
  const isLow = Big(stockQuantity).lte(reorderLevel ?? 0)
  if (isLow) return { label: t('tile.low', { quantity }), tone: 'warning' }
  return { label: unit ? quantity : t('common:productPicker.inStock', { quantity }) }
}

export const ProductTile = memo(function ProductTile({
  product,
  unitPrice,
  stockQuantity,
  onAdd,
  onEdit,
}) {
  const { t } = useTranslation('sales')
  const styles = useStyles()
  const { formatMoney, formatQuantity } = useFormat()
  const quantity = useCartValue((cart) => sumProductQuantity(cart.lines, product.id).toFixed())
  const isInCart = quantity !== '0'
  const price = [formatMoney(unitPrice), product.unit].filter(Boolean).join(' / ')
  const stock = describeStock(product, stockQuantity, { t, formatQuantity })
  const cartLabel = isInCart && t('tile.inCart', { quantity: formatQuantity(quantity) })

  return (
    <Touchable
      aria-label={[product.name, price, stock.label, cartLabel].filter(Boolean).join(', ')}
      onPress={() => onAdd(product)}
      onLongPress={() => onEdit(product)}
      style={[styles.tile, isInCart && styles.selectedTile]}
    >
      <ProductAvatar name={product.name} />
      {isInCart && (
        <View style={styles.counter}>
          <Text variant="amount" color="onPrimary" numberOfLines={1}>
            {formatQuantity(quantity)}
          </Text>
        </View>
      )}
      <Text variant="strong" numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <View style={styles.figures}>
        <Text variant={price.length > MAX_LARGE_PRICE_LENGTH ? 'captionStrong' : 'amount'}>
          {price}
        </Text>
        {stock.tone ? (
          <Badge {...stock} />
        ) : (
          <Text variant="caption" color="textMuted">
            {stock.label}
          </Text>
        )}
      </View>
    </Touchable>
  )
})

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The padding offsets the thicker border, so that the content stays in place.
  selectedTile: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
  counter: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    minWidth: 26,
    maxWidth: '65%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  name: { flexGrow: 1, marginTop: spacing.sm, marginBottom: spacing.xs, fontSize: 14 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
}))
