import { Big } from 'big.js'
import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ApiError } from '@/src/api/ApiError'
import {
  Button,
  DecimalField,
  FormSheet,
  MoneyField,
  SegmentedField,
} from '@/src/components/common'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'
import { useCartActions } from '../state/useCart'

const KINDS = ['amount', 'percent']

const requireForKind = (kind, rule) =>
  Joi.when('kind', { is: kind, then: rule.required(), otherwise: Joi.any() })

const schema = Joi.object({
  kind: rules.selection,
  amount: requireForKind('amount', rules.positiveMoney),
  percent: requireForKind('percent', rules.percent),
})

/** An amount is the sale's `fixedDiscount`. A percentage becomes the discount of every line. */
export function DiscountSheet({ sale: { cart, discount, maxFixedDiscount }, onClose }) {
  const { t } = useTranslation('sales')
  const { changeCart } = useCartActions()
  const discountLines = (discountPercent) =>
    cart.lines.map((line) => ({ ...line, discountPercent }))

  function saveChanges(changes) {
    changeCart(changes)
    onClose()
  }

  function applyDiscount({ kind, amount, percent }) {
    if (kind === 'percent') {
      saveChanges({ lines: discountLines(Big(percent).gt(0) ? percent : undefined) })
    } else if (Big(amount).gt(maxFixedDiscount)) {
      throw new ApiError({ code: 'discount_exceeds_amount', details: { field: 'amount' } })
    } else {
      saveChanges({ fixedDiscount: amount })
    }
  }

  const apiForm = useApiForm({
    schema,
    defaultValues: { kind: 'amount', amount: cart.fixedDiscount ?? '', percent: '' },
    onSubmit: applyDiscount,
  })
  const selectedKind = useWatch({ control: apiForm.form.control, name: 'kind' })
  const ValueField = selectedKind === 'amount' ? MoneyField : DecimalField

  return (
    <FormSheet
      {...apiForm}
      title={t('fields.fixedDiscount')}
      submitLabel={t('common:apply')}
      onClose={onClose}
    >
      <SegmentedField
        name="kind"
        label={t('discount.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`discount.${kind}.name`) }))}
      />
      <ValueField
        key={selectedKind}
        name={selectedKind}
        label={t(`discount.${selectedKind}.label`)}
        hint={t(`discount.${selectedKind}.hint`)}
        suffix={selectedKind === 'percent' && '%'}
        autoFocus
      />
      {(cart.fixedDiscount || Big(discount).gt(0)) && (
        <Button
          variant="danger"
          label={t('discount.remove')}
          onPress={() => saveChanges({ fixedDiscount: null, lines: discountLines(undefined) })}
        />
      )}
    </FormSheet>
  )
}
