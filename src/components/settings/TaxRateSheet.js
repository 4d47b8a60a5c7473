import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useCreateTaxRate, useUpdateTaxRate } from '@/src/api/taxRates'
import { DecimalField, FormSheet, SwitchField, TextField } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({
  name: rules.shortText.required(),
  percent: rules.percent.required(),
  active: Joi.boolean(),
})

export function TaxRateSheet({ taxRate: { id, name, percent, active }, onClose }) {
  const { t } = useTranslation('settings')
  const { showSuccess } = useFeedback()
  const newId = useGeneratedId()
  const createTaxRate = useCreateTaxRate()
  const updateTaxRate = useUpdateTaxRate()
  const apiForm = useApiForm({
    schema,
    defaultValues: { name, percent, active },
    async onSubmit(values) {
      if (id) await updateTaxRate.mutateAsync({ id, ...values })
      else
        await createTaxRate.mutateAsync({ id: newId, name: values.name, percent: values.percent })
      showSuccess(t('taxRates.saved'))
      onClose()
    },
  })

  return (
    <FormSheet {...apiForm} title={t(id ? 'taxRates.edit' : 'taxRates.add')} onClose={onClose}>
      <TextField
        name="name"
        label={t('taxRates.name')}
        placeholder={t('taxRates.namePlaceholder')}
        autoFocus={!id}
      />
      <DecimalField
        name="percent"
        label={t('taxRates.percent')}
        suffix="%"
        hint={id && t('taxRates.percentHint')}
      />
      {id && <SwitchField name="active" label={t('taxRates.active')} />}
    </FormSheet>
  )
}
