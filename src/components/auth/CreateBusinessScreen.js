import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useRegisterBusiness } from '@/src/api/auth'
import {
  Card,
  Column,
  FormScreen,
  Header,
  Icon,
  Row,
  Section,
  SelectField,
  Text,
} from '@/src/components/common'
import {
  BUSINESS_RULES,
  BusinessNameField,
  FiscalYearField,
} from '@/src/components/settings/BusinessFields'
import { formatTimeZone, listCurrencyOptions } from '@/src/components/settings/businessLabels'
import { useServices } from '@/src/context/ServicesContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'
import { ACCOUNT_RULES, AccountFields } from './AccountFields'

const schema = Joi.object({
  business: Joi.object({ ...BUSINESS_RULES, currency: rules.selection.required() }),
  ...ACCOUNT_RULES,
})

export function CreateBusinessScreen() {
  const { t } = useTranslation('auth')
  const { currency: phoneCurrency, timeZone } = useServices().locale
  const currencyOptions = listCurrencyOptions(phoneCurrency)
  const currency = currencyOptions.some(({ value }) => value === phoneCurrency) ? phoneCurrency : ''
  const registerBusiness = useRegisterBusiness()
  const apiForm = useApiForm({
    schema,
    defaultValues: {
      business: { name: '', currency, fiscalStartMonth: 1 },
      displayName: '',
      email: '',
      password: '',
    },
    onSubmit: ({ business, ...account }) =>
      registerBusiness({ ...account, business: { ...business, timeZone } }),
  })

  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t('createBusiness.title')} subtitle={t('createBusiness.subtitle')} />}
      submitLabel={t('createBusiness.submit')}
    >
      <Section title={t('createBusiness.yourBusiness')}>
        <Card gap="md">
          <BusinessNameField name="business.name" />
          <SelectField
            name="business.currency"
            label={t('settings:business.currency')}
            hint={t('createBusiness.currencyHint')}
            options={currencyOptions}
          />
          <FiscalYearField name="business.fiscalStartMonth" />
          <TimeZoneNote timeZone={timeZone} />
        </Card>
      </Section>
      <AccountFields submit={apiForm.submit} />
    </FormScreen>
  )
}

function TimeZoneNote({ timeZone }) {
  const { t } = useTranslation('auth')
  return (
    <Row gap="sm">
      <Icon name="globe-outline" size={18} color="primary" />
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {t('createBusiness.timeZone', { timeZone: formatTimeZone(timeZone) })}
        </Text>
      </Column>
    </Row>
  )
}
