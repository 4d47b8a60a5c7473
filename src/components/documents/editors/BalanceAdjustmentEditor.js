import { useTranslation } from 'react-i18next'
import { useContact } from '@/src/api/contacts'
import { Card, MoneyField, SegmentedField } from '@/src/components/common'
import { parseDecimal } from '@/src/utils/money'
import { PosBalances, ResultingBalance } from '../editing/ContactBalances'
import { ContactField } from '../editing/ContactField'
import { EditorLayout } from '../editing/EditorLayout'
import { HeaderFields, ReasonField } from '../editing/HeaderFields'
import { changeFields, useDraftForm } from '../editing/useDraftForm'

// A decimal keypad has no minus key, so `sign` is a field of its own.
const FIELDS = ['contactId', 'reason', 'amount', 'sign']
const SIGNS_BY_REASON = { opening: 1, write_off: -1 }

function getInitialValues(content) {
  const reason = content.reason ?? 'opening'
  if (!content.amount) return { reason, sign: SIGNS_BY_REASON[reason] }
  const amount = parseDecimal(content.amount)
  return { reason, amount: amount.abs().toFixed(2), sign: amount.lt(0) ? -1 : 1 }
}

export function BalanceAdjustmentEditor({ draft }) {
  const { t } = useTranslation('documents')
  const editor = useDraftForm(draft, FIELDS, getInitialValues(draft.content))
  const { form, values } = editor
  const contact = useContact(values.contactId).data
  const total = parseDecimal(values.amount).times(values.sign).toFixed(2)
  const reasonOptions = Object.keys(SIGNS_BY_REASON).map((value) => ({
    value,
    label: t(`balanceAdjustment.reasons.${value}`),
  }))
  const signOptions = [
    { value: 1, label: t('balanceAdjustment.increase') },
    { value: -1, label: t('balanceAdjustment.decrease') },
  ]

  const buildContent = ({ sign, ...fields }) => ({ ...fields, amount: fields.amount && total })
  return (
    <EditorLayout editor={editor} total={total} buildContent={buildContent}>
      <ReasonField
        options={reasonOptions}
        hint={t('balanceAdjustment.hint', { context: values.reason })}
        onChange={(reason) => changeFields(form, { reason, sign: SIGNS_BY_REASON[reason] })}
      />
      <ContactField />
      <PosBalances contact={contact} />
      <Card gap="md">
        <SegmentedField name="sign" label={t('balanceAdjustment.change')} options={signOptions} />
        <MoneyField name="amount" label={t('fields.amount')} />
        <ResultingBalance contact={contact} change={total} />
      </Card>
      <HeaderFields />
    </EditorLayout>
  )
}
