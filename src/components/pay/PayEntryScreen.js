import { useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCreateCompensationEntry } from '@/src/api/compensation'
import { useMember } from '@/src/api/members'
import {
  Card,
  DateField,
  FormScreen,
  Header,
  KpiCard,
  MoneyField,
  PendingScreen,
  Row,
  SegmentedField,
  SelectField,
  TextField,
  toPosOption,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { parseDecimal } from '@/src/utils/money'
import { goBack } from '@/src/utils/navigation'
import { findById } from '@/src/utils/records'
import { rules } from '@/src/utils/validation'
import { MethodField } from './MethodField'
import {
  describePayBalance,
  getBalanceChange,
  getCompensationKind,
  PAYOUT_TYPES,
} from './payLabels'

const ENTRY_TYPES = [...PAYOUT_TYPES, 'earned']

const schema = Joi.object({
  type: rules.selection.required(),
  amount: rules.positiveMoney.required(),
  method: Joi.when('type', { is: 'earned', then: Joi.any().strip() }),
  posId: rules.selection.required(),
  date: rules.selection.required(),
  note: rules.longText,
})

/** Records a payment, an advance or a bonus. */
export function PayEntryScreen() {
  const { t } = useTranslation('people')
  const query = useMember(useLocalSearchParams().memberId)
  if (!query.data) return <PendingScreen title={t('pay.title')} query={query} />
  return <PayEntryForm member={query.data} />
}

function PayEntryForm({ member }) {
  const { t } = useTranslation('people')
  const { activePosUnits } = useSession()
  const { formatMoney, getToday } = useFormat()
  const { showSuccess } = useFeedback()
  const id = useGeneratedId()
  const createEntry = useCreateCompensationEntry()
  const memberPosId = member.posIds.find((posId) => findById(activePosUnits, posId))
  const apiForm = useApiForm({
    schema,
    defaultValues: {
      type: 'paid',
      amount: '',
      method: 'cash',
      posId: memberPosId ?? activePosUnits[0]?.id ?? null,
      date: getToday(),
      note: '',
    },
    async onSubmit(values) {
      await createEntry.mutateAsync({ id, memberId: member.id, ...values })
      showSuccess(t(`pay.${values.type}.done`, { amount: formatMoney(values.amount) }))
      goBack()
    },
  })
  const { type, amount } = useWatch({ control: apiForm.form.control })
  const newBalance = getBalanceChange({ type, amount: parseDecimal(amount) }).plus(member.balance)
  const typeOptions = ENTRY_TYPES.map((value) => ({
    value,
    label: t(`entryKinds.${getCompensationKind({ type: value })}`),
  }))

  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t('pay.title')} subtitle={member.displayName} navigation="close" />}
      submitLabel={t(`pay.${type}.submit`)}
    >
      <Row align="stretch">
        <BalancePreview label={t('pay.balanceNow')} balance={member.balance} />
        <BalancePreview label={t('pay.balanceAfter')} balance={newBalance} />
      </Row>
      <Card gap="md">
        <SegmentedField
          name="type"
          label={t('columns:type')}
          options={typeOptions}
          hint={t(`pay.${type}.hint`)}
        />
        <MoneyField name="amount" label={t('columns:amount')} />
        {PAYOUT_TYPES.includes(type) && <MethodField />}
        <Row align="flex-start">
          <DateField name="date" label={t('columns:date')} maximumDate={getToday()} isFlexible />
          {activePosUnits.length !== 1 && (
            <SelectField
              name="posId"
              label={t('common:store')}
              options={activePosUnits.map(toPosOption)}
              isFlexible
            />
          )}
        </Row>
        <TextField name="note" label={t('pay.note')} isOptional />
      </Card>
    </FormScreen>
  )
}

function BalancePreview({ label, balance }) {
  return (
    <KpiCard
      label={label}
      value={useFormat().formatMoney(balance)}
      valueColor={Number(balance) < 0 ? 'warning' : 'text'}
      caption={describePayBalance(balance, { isOwn: false })}
    />
  )
}
