import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUpdateBusiness } from '@/src/api/business'
import {
  Card,
  Column,
  DetailRow,
  Divider,
  FormScreen,
  Header,
  ListCard,
  ListRow,
  Section,
  SwitchField,
  Text,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { goBack } from '@/src/utils/navigation'
import { BUSINESS_RULES, BusinessNameField, FiscalYearField } from './BusinessFields'
import { formatTimeZone, getCurrencyName } from './businessLabels'

const schema = Joi.object({ ...BUSINESS_RULES, pricesIncludeTax: Joi.boolean() })

const TAX_EXAMPLE = {
  price: '12.00',
  percent: '20',
  inclusive: { subtotal: '10.00', tax: '2.00', total: '12.00' },
  exclusive: { subtotal: '12.00', tax: '2.40', total: '14.40' },
}

export function BusinessScreen() {
  const { t } = useTranslation('settings')
  const { showSuccess } = useFeedback()
  const { name, fiscalStartMonth, pricesIncludeTax, currency, timeZone } = useSession().business
  const updateBusiness = useUpdateBusiness()
  const apiForm = useApiForm({
    schema,
    defaultValues: { name, fiscalStartMonth, pricesIncludeTax },
    async onSubmit(values) {
      await updateBusiness.mutateAsync(values)
      showSuccess(t('business.saved'))
      goBack()
    },
  })

  return (
    <FormScreen {...apiForm} header={<Header title={t('business.title')} />}>
      <Card gap="md">
        <BusinessNameField name="name" hint={t('business.nameHint')} />
        <FiscalYearField name="fiscalStartMonth" hint={t('business.fiscalStartHint')} />
      </Card>
      <Section title={t('business.tax')}>
        <Card gap="md">
          <SwitchField
            name="pricesIncludeTax"
            label={t('business.pricesIncludeTax')}
            hint={t('business.pricesIncludeTaxHint')}
          />
          <Divider />
          <TaxExample />
        </Card>
      </Section>
      <Section title={t('business.fixed')}>
        <ListCard>
          <ListRow
            icon="cash-outline"
            tone="success"
            title={t('business.currency')}
            subtitle={`${getCurrencyName(currency)} · ${currency}`}
          />
          <ListRow
            icon="globe-outline"
            tone="info"
            title={t('business.timeZone')}
            subtitle={formatTimeZone(timeZone)}
          />
        </ListCard>
      </Section>
    </FormScreen>
  )
}

function TaxExample() {
  const { t } = useTranslation('settings')
  const { formatMoney, formatPercent } = useFormat()
  const { price, percent, inclusive, exclusive } = TAX_EXAMPLE
  const amounts = useWatch({ name: 'pricesIncludeTax' }) ? inclusive : exclusive
  return (
    <Column gap="xs">
      <Text variant="captionStrong">
        {t('business.example.title', { price: formatMoney(price), rate: formatPercent(percent) })}
      </Text>
      {Object.entries(amounts).map(([key, amount]) => (
        <DetailRow key={key} label={t(`business.example.${key}`)} value={formatMoney(amount)} />
      ))}
    </Column>
  )
}
