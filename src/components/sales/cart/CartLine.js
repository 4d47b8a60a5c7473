import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, CARD_PADDING, Row, Stepper, Text, Touchable } from '@/src/components/common'
import { MIN_TOUCH_SIZE } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { calculateDiscountedAmount } from '@/src/utils/totals'
import { addQuantity } from '../state/cart'
import { useCartActions } from '../state/useCart'
import { LineError } from './LineError'

function PriceDetails({ line }) {
  const { t } = useTranslation('sales')
  const { formatMoney, formatPercent } = useFormat()
  const { cartLine, discountPercent, priceSource, product, taxPercent, unitPrice } = line
  return (
    <Row gap="xs" isWrapping>
      <Text variant="caption" color="textMuted">
        {[formatMoney(unitPrice), product.unit].filter(Boolean).join(' / ')}
      </Text>
      {priceSource !== 'base' && <Badge tone="accent" label={t(`priceSources.${priceSource}`)} />}
      {discountPercent && (
        <Badge tone="success" label={t('line.off', { percent: formatPercent(discountPercent) })} />
      )}
      {cartLine.taxRateId !== undefined && (
        <Badge tone="info" label={t('receipt.tax', { percent: formatPercent(taxPercent) })} />
      )}
    </Row>
  )
}

export function CartLine({ line, error, onEdit }) {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  const { changeLine } = useCartActions()
  const name = line.product.name ?? t('line.deletedProduct')
  const editLine = () => onEdit(line.cartLine)
  return (
    <View style={styles.line}>
      <Row gap="sm" justify="flex-end" isWrapping>
        <Touchable onPress={editLine} style={styles.description}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <PriceDetails line={line} />
        </Touchable>
        <Row gap="sm" justify="flex-end" isWrapping style={styles.figures}>
          <Stepper
            name={name}
            quantity={line.quantity}
            onStep={(difference) => changeLine(addQuantity(line.cartLine, difference))}
            onEdit={editLine}
          />
          <Text variant="amount" align="right" style={styles.amount}>
            {formatMoney(calculateDiscountedAmount(line))}
          </Text>
        </Row>
      </Row>
      {error && <LineError line={line} error={error} />}
    </View>
  )
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  description: {
    flexGrow: 1,
    flexBasis: 100,
    gap: 2,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  figures: { flexShrink: 1 },
  amount: { minWidth: 54 },
})
