import { Big } from 'big.js'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CARD_PADDING, Column, ListCard, Row, Text, Touchable } from '@/src/components/common'
import { MIN_TOUCH_SIZE, spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { sumDecimals } from '@/src/utils/money'

const SIDES = ['debit', 'credit']

/** Each of `lines` is `{ name, code, debit, credit }` with one side at zero. `code` is optional. */
export function DebitCreditTable({ lines, onLinePress }) {
  const { t } = useTranslation('columns')
  const { formatAmount } = useFormat()
  const styles = useStyles()
  return (
    <ListCard>
      <View aria-hidden style={[styles.row, styles.tinted, styles.heading]}>
        <Text variant="label" color="textMuted" style={styles.label}>
          {t('account')}
        </Text>
        {SIDES.map((side) => (
          <Text key={side} variant="label" color="textMuted" style={styles.amount}>
            {t(side)}
          </Text>
        ))}
      </View>
      {lines.map((line, index) => (
        <LineRow key={index} line={line} onPress={onLinePress && (() => onLinePress(line))} />
      ))}
      <View accessible style={[styles.row, styles.tinted]}>
        <Text variant="amount" style={styles.label}>
          {t('total')}
        </Text>
        <Row isWrapping justify="flex-end" style={styles.totals}>
          {SIDES.map((side) => (
            <Text key={side} variant="amount" style={styles.amount}>
              {formatAmount(sumDecimals(lines.map((line) => line[side])))}
            </Text>
          ))}
        </Row>
      </View>
    </ListCard>
  )
}

function LineRow({ line, onPress }) {
  const { t } = useTranslation('columns')
  const { formatAmount } = useFormat()
  const styles = useStyles()
  const Container = onPress ? Touchable : View
  const side = Big(line.debit).gt(0) ? 'debit' : 'credit'
  const amount = formatAmount(line[side])
  return (
    <Container
      accessible
      aria-label={`${line.name}, ${t(side)} ${amount}`}
      onPress={onPress}
      style={styles.row}
    >
      <Column style={styles.account}>
        <Text variant="detail">{line.name}</Text>
        {line.code ? (
          <Text variant="caption" color="textMuted">
            {line.code}
          </Text>
        ) : null}
      </Column>
      <Text variant="figure" style={side === 'debit' && styles.debit}>
        {amount}
      </Text>
    </Container>
  )
}

const AMOUNT_WIDTH = 88

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  tinted: { backgroundColor: colors.field },
  heading: { minHeight: 36 },
  totals: { flexShrink: 1, rowGap: 0 },
  label: { flexGrow: 1 },
  amount: { minWidth: AMOUNT_WIDTH, textAlign: 'right' },
  // An amount that would leave the name less than this moves to a line of its own.
  account: { flexGrow: 1, flexBasis: 96 },
  debit: { marginRight: AMOUNT_WIDTH + spacing.md },
}))
