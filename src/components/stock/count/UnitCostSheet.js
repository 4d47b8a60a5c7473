import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { FormSheet, MoneyField } from '@/src/components/common'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({ unitCost: rules.money.required() })

export function UnitCostSheet({ product, line, count, onClose }) {
  const { t } = useTranslation('stock')
  const apiForm = useApiForm({
    schema,
    defaultValues: { unitCost: line.needsCost ? '' : line.unitCost },
    onSubmit({ unitCost }) {
      count.setUnitCost(product.id, unitCost)
      onClose()
    },
  })
  return (
    <FormSheet {...apiForm} title={product.name} onClose={onClose}>
      <MoneyField
        name="unitCost"
        label={t('review.unitCost')}
        hint={t('review.unitCostHint')}
        suffix={product.unit && `/ ${product.unit}`}
        autoFocus
      />
    </FormSheet>
  )
}
