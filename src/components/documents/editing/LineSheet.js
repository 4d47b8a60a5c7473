import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { Button, DecimalField, FormSheet } from '@/src/components/common'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({
  quantity: rules.positiveQuantity.required(),
  unitPrice: rules.money,
  discountPercent: rules.percent.default('0'),
}).unknown()

/** Edits a line's quantity, and its other fields through `children`. Removing saves quantity 0. */
export function LineSheet({ name, unit, line, onSave, onClose, children }) {
  const { t } = useTranslation('documents')

  function saveLine(values) {
    onSave(values)
    onClose()
  }

  const apiForm = useApiForm({ schema, defaultValues: line, onSubmit: saveLine })
  return (
    <FormSheet {...apiForm} title={name} submitLabel={t('common:done')} onClose={onClose}>
      <DecimalField name="quantity" label={t('fields.quantity')} suffix={unit} autoFocus />
      {children}
      <Button
        label={t('editor.removeItem')}
        icon="trash-outline"
        variant="link"
        onPress={() => saveLine({ ...line, quantity: '0' })}
      />
    </FormSheet>
  )
}
