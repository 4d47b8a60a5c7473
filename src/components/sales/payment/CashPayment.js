import { useTranslation } from 'react-i18next'
import { CARD_PADDING, Chip, Column, Figure, ListCard, Row, Text } from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { Keypad } from './Keypad'
import { applyKey, createPayment, suggestCashAmounts } from './payment'
import { describeRemainder } from './remainder'

export function CashPayment({ total, hasCustomer, payment, settlement, onChange }) {
  const { t } = useTranslation('sales')
  const styles = useStyles()
  const { currencySymbol, formatQuantity } = useFormat()
  const suggestions = [
    { cash: '', label: t('payment.exact') },
    ...suggestCashAmounts(total).map((cash) => ({
      cash,
      label: currencySymbol + formatQuantity(cash),
    })),
  ]
  return (
    <>
      <ListCard>
        <Row align="stretch" style={styles.cells}>
          <AmountCell labelKey="payment.received" amount={settlement.received} />
          <AmountCell {...describeRemainder(settlement, hasCustomer)} style={styles.lastCell} />
        </Row>
      </ListCard>
      <Row isWrapping style={styles.suggestions}>
        {suggestions.map(({ cash, label }) => (
          <Chip
            key={cash}
            label={label}
            isSelected={cash === (payment.amounts.cash ?? '')}
            onPress={() => onChange(createPayment({ amounts: { cash } }))}
            style={styles.suggestion}
          />
        ))}
      </Row>
      <Keypad onKeyPress={(key) => onChange((current) => applyKey(current, key))} />
    </>
  )
}

function AmountCell({ labelKey, amount, color, style }) {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  return (
    <Column gap="xs" isFlexible accessible style={[useStyles().cell, style]}>
      <Text variant="label" color="textMuted">
        {t(labelKey)}
      </Text>
      <Figure color={color}>{formatMoney(amount)}</Figure>
    </Column>
  )
}

const useStyles = createStylesHook((colors) => ({
  cells: { gap: 0 },
  cell: { padding: CARD_PADDING },
  lastCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
  // A chip's touch area is taller than the chip.
  suggestions: { columnGap: spacing.sm, rowGap: 0, marginVertical: -spacing.xs },
  suggestion: { flexGrow: 1 },
}))
