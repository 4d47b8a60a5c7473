import { useTranslation } from 'react-i18next'
import { IconCircle, ListCard, ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { createStylesHook } from '@/src/hooks/useTheme'
import { parseDecimal } from '@/src/utils/money'
import { APPEARANCE_BY_METHOD, TENDER_METHODS } from '@/src/utils/tenderMethods'
import { Keypad } from './Keypad'
import { applyKey, selectSplitMethod } from './payment'
import { describeRemainder } from './remainder'

/** An amount for each method. The keypad types into the selected one. */
export function SplitPayment({ total, hasCustomer, payment, settlement, onChange }) {
  const { t } = useTranslation('sales')
  const styles = useStyles()
  const { formatMoney } = useFormat()
  const remainder = describeRemainder(settlement, hasCustomer)

  function renderMethod(method) {
    const isSelected = method === payment.method
    const amount = parseDecimal(payment.amounts[method])
    return (
      <ListRow
        key={method}
        role="radio"
        aria-checked={isSelected}
        leading={<IconCircle {...APPEARANCE_BY_METHOD[method]} size={30} />}
        title={t(`codes:${method}`)}
        value={formatMoney(amount)}
        valueColor={isSelected || amount.gt(0) ? 'text' : 'textMuted'}
        onPress={() => onChange(selectSplitMethod(payment, method, total))}
        style={isSelected && styles.selected}
      />
    )
  }

  return (
    <>
      <ListCard>
        {TENDER_METHODS.map(renderMethod)}
        <ListRow
          title={t(remainder.labelKey)}
          titleColor={remainder.color}
          value={formatMoney(remainder.amount)}
          valueColor={remainder.color}
        />
      </ListCard>
      <Keypad onKeyPress={(key) => onChange((current) => applyKey(current, key))} />
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: colors.primarySoft },
}))
