import { Big } from 'big.js'
import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUpdateMember } from '@/src/api/members'
import {
  DateField,
  DecimalField,
  Field,
  FormSheet,
  MoneyField,
  SegmentedControl,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'

const PAY_TYPES = ['none', 'hourly', 'monthly']

const requireWithBasePay = (rule) =>
  Joi.when('payType', { is: 'none', then: Joi.any().strip(), otherwise: rule.required() })

const schema = Joi.object({
  payType: rules.selection.required(),
  payRate: requireWithBasePay(rules.positiveMoney),
  payStartDate: requireWithBasePay(rules.selection),
  commissionPercent: rules.percent.default('0'),
})

export function PayTermsSheet({ member, onClose }) {
  const { t } = useTranslation('people')
  const { showSuccess } = useFeedback()
  const today = useFormat().getToday()
  const updateMember = useUpdateMember(member.id)
  const commissionPercent = Big(member.commissionPercent)
  const apiForm = useApiForm({
    schema,
    defaultValues: {
      payType: member.payType,
      payRate: member.payRate,
      payStartDate: member.payStartDate,
      commissionPercent: commissionPercent.toFixed(),
    },
    async onSubmit(values) {
      await updateMember.mutateAsync(values)
      showSuccess(t('terms.saved'))
      onClose()
    },
  })
  const { control, setValue } = apiForm.form
  const payType = useWatch({ control, name: 'payType' })

  // Another type starts today and with no rate: the old start date would back-date a new salary.
  function selectPayType(selectedType) {
    const isCurrentType = selectedType === member.payType
    setValue('payType', selectedType, { shouldDirty: true })
    setValue('payRate', isCurrentType ? member.payRate : '')
    setValue('payStartDate', isCurrentType ? member.payStartDate : today)
  }

  // Saving replaces an hourly rate at once, so a later start would leave shifts unpaid until then.
  const latestStartDate = member.payType === 'hourly' ? today : undefined
  const options = PAY_TYPES.map((value) => ({ value, label: t(`codes:${value}`) }))
  return (
    <FormSheet {...apiForm} title={t('terms.title')} onClose={onClose}>
      <Field label={t('terms.payType')}>
        <SegmentedControl options={options} value={payType} onChange={selectPayType} />
      </Field>
      {payType !== 'none' && (
        <>
          <MoneyField name="payRate" label={t(`terms.rate.${payType}`)} />
          <DateField
            name="payStartDate"
            label={t('terms.startDate')}
            maximumDate={latestStartDate}
            hint={t(`terms.startHint.${payType}`)}
          />
        </>
      )}
      {(member.role === 'agent' || commissionPercent.gt(0)) && (
        <DecimalField
          name="commissionPercent"
          label={t('codes:commission')}
          suffix="%"
          hint={t('terms.commissionHint')}
        />
      )}
    </FormSheet>
  )
}
