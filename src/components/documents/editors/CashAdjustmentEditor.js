import { useTranslation } from 'react-i18next'
import { useAccounts } from '@/src/api/accounts'
import { usePosDestinations } from '@/src/api/documents'
import {
  Card,
  Field,
  ListSkeleton,
  QueryFallback,
  SegmentedControl,
  SelectField,
  toPosOption,
} from '@/src/components/common'
import { APPEARANCE_BY_METHOD } from '@/src/utils/tenderMethods'
import { getMoneyAccountName, isBetweenPosUnits } from '../documentLabels'
import { EditorLayout } from '../editing/EditorLayout'
import { DirectionField, HeaderFields, ReasonField } from '../editing/HeaderFields'
import { TenderAmountInput, TenderFields } from '../editing/TenderFields'
import { buildTenderContents, createTender, sumTenders } from '../editing/tenders'
import { changeFields, useDraftForm } from '../editing/useDraftForm'
import { useTenders } from '../editing/useTenders'

const FIELDS = ['reason', 'direction', 'accountId', 'destinationPosId', 'tenders']
const DIRECTIONS_BY_REASON = { expense: 'out', transfer: 'out', owner: 'in', opening: 'in' }
// Expense accounts that other documents post to.
const AUTOMATIC_ACCOUNT_KEYS = ['cogs', 'inventory_adjustments', 'commissions', 'write_offs']

function getInitialValues(content) {
  const reason = content.reason ?? 'expense'
  return {
    reason,
    direction: content.direction ?? DIRECTIONS_BY_REASON[reason],
    tenders: content.tenders.length > 0 ? content.tenders : [createTender()],
  }
}

/** Money keeps its method on the way to another POS. Within one, it goes between cash and bank. */
function getDestination({ posId, destinationPosId, tenders }) {
  if (isBetweenPosUnits({ posId, destinationPosId })) return { destinationPosId }
  return { destinationMethod: tenders[0].method === 'cash' ? 'bank_transfer' : 'cash' }
}

function buildContent(values) {
  const { accountId, destinationPosId, tenders, ...fields } = values
  return {
    ...fields,
    ...(values.reason === 'expense' && { accountId }),
    ...(values.reason === 'transfer' && getDestination(values)),
    tenders: buildTenderContents(tenders),
  }
}

export function CashAdjustmentEditor({ draft }) {
  const { t } = useTranslation('documents')
  const editor = useDraftForm(draft, FIELDS, getInitialValues(draft.content))
  const { form, values } = editor
  const context = values.reason
  const reasonOptions = Object.keys(DIRECTIONS_BY_REASON).map((value) => ({
    value,
    label: t(`cash.reasons.${value}`),
  }))

  function selectReason(reason) {
    const tenders = reason === 'transfer' ? values.tenders.slice(0, 1) : values.tenders
    changeFields(form, { reason, tenders, direction: DIRECTIONS_BY_REASON[reason] })
    form.clearErrors()
  }

  return (
    <EditorLayout
      editor={editor}
      title={t('titles.cash_adjustment', { context })}
      total={sumTenders(values.tenders).toFixed(2)}
      buildContent={buildContent}
    >
      <ReasonField
        options={reasonOptions}
        hint={t('cash.hint', { context })}
        onChange={selectReason}
      />
      <Card gap="md">
        {values.reason === 'expense' && <CategoryField />}
        {values.reason === 'owner' && <DirectionField />}
        {values.reason === 'transfer' ? <MoneyTransferFields values={values} /> : <TenderFields />}
      </Card>
      <HeaderFields />
    </EditorLayout>
  )
}

function CategoryField() {
  const { t } = useTranslation('documents')
  const accounts = useAccounts({ accountClass: 'expense', active: true }, { isPersisted: true })
  if (!accounts.data)
    return <QueryFallback query={accounts} skeleton={<ListSkeleton rowCount={1} />} />
  const options = accounts.data
    .filter((account) => !AUTOMATIC_ACCOUNT_KEYS.includes(account.key))
    .map(({ id, name }) => ({ value: id, label: name }))
  return <SelectField name="accountId" label={t('fields.category')} options={options} />
}

function MoneyTransferFields({ values }) {
  const { t } = useTranslation('documents', { keyPrefix: 'fields' })
  const binding = useTenders()
  const otherPosUnits = (usePosDestinations().data ?? []).filter(({ id }) => id !== values.posId)
  const methods = ['cash', 'bank_transfer']
  const [source, opposite] = values.tenders[0].method === 'cash' ? methods : [...methods].reverse()
  const destinationOptions = [
    { value: null, label: getMoneyAccountName(opposite), ...APPEARANCE_BY_METHOD[opposite] },
    ...otherPosUnits.map(toPosOption),
  ]
  return (
    <>
      <Field label={t('from')}>
        <SegmentedControl
          options={methods.map((value) => ({ value, label: getMoneyAccountName(value) }))}
          value={source}
          onChange={(method) => binding.changeTender(0, { method })}
        />
      </Field>
      <SelectField
        name="destinationPosId"
        label={t('to')}
        options={destinationOptions}
        value={getDestination(values).destinationPosId ?? null}
      />
      {binding.tenders.map((_, index) => (
        <TenderAmountInput key={index} binding={binding} index={index} label={t('amount')} />
      ))}
    </>
  )
}
