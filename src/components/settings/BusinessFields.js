import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { SelectField, TextField } from '@/src/components/common'
import { formatMonthName } from '@/src/utils/dateFormat'
import { rules } from '@/src/utils/validation'

export const BUSINESS_RULES = { name: rules.name.required(), fiscalStartMonth: Joi.number() }

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonthName(index + 1),
}))

export function BusinessNameField(props) {
  const { t } = useTranslation('settings')
  return (
    <TextField
      label={t('business.name')}
      placeholder={t('business.namePlaceholder')}
      autoComplete="organization"
      autoCapitalize="words"
      {...props}
    />
  )
}

export function FiscalYearField(props) {
  const { t } = useTranslation('settings')
  return <SelectField label={t('business.fiscalStart')} options={MONTH_OPTIONS} {...props} />
}
