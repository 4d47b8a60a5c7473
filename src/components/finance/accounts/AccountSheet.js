import Joi from 'joi'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useCreateAccount, useUpdateAccount } from '@/src/api/accounts'
import {
  Banner,
  FormSheet,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { rules } from '@/src/utils/validation'
import { ACCOUNT_CLASSES } from './accountClasses'

const CASH_FLOW_CATEGORIES = ['operating', 'investing', 'financing']

const NEW_ACCOUNT = {
  name: '',
  code: '',
  accountClass: 'expense',
  isCash: false,
  cashFlowCategory: 'operating',
  active: true,
}

const schema = Joi.object({
  name: rules.name.required(),
  code: rules.shortText.max(12).required(),
  accountClass: rules.selection.required(),
  isCash: Joi.boolean(),
  cashFlowCategory: rules.selection.required(),
  active: Joi.boolean(),
})

/** Edits `account`, or adds an account when there is none. */
export function AccountSheet({ account = NEW_ACCOUNT, onClose }) {
  const { t } = useTranslation('finance')
  const { showSuccess } = useFeedback()
  const newId = useGeneratedId()
  const createAccount = useCreateAccount()
  const updateAccount = useUpdateAccount(account.id)
  const isNew = !account.id
  const { form, submit } = useApiForm({
    schema,
    defaultValues: Object.fromEntries(Object.keys(NEW_ACCOUNT).map((key) => [key, account[key]])),
    async onSubmit({ accountClass, isCash, active, ...fields }) {
      if (isNew) await createAccount.mutateAsync({ ...fields, id: newId, accountClass, isCash })
      else await updateAccount.mutateAsync({ ...fields, active })
      showSuccess(t('accounts.saved'))
      onClose()
    },
  })
  const { accountClass, isCash } = useWatch({ control: form.control })

  function selectClass(value) {
    form.setValue('accountClass', value, { shouldDirty: true })
    form.setValue('isCash', false)
    form.setValue('cashFlowCategory', value === 'equity' ? 'financing' : 'operating')
  }

  return (
    <FormSheet
      form={form}
      submit={submit}
      title={t(isNew ? 'accounts.add' : 'accounts.edit')}
      onClose={onClose}
    >
      <TextField name="name" label={t('columns:name')} autoFocus={isNew} />
      <TextField
        name="code"
        label={t('columns:code')}
        hint={t(`classes.${accountClass}.codeHint`)}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      {isNew && (
        <SelectField
          name="accountClass"
          label={t('accounts.class')}
          options={ACCOUNT_CLASSES.map((value) => ({
            value,
            label: t(`codes:${value}`),
            subtitle: t(`classes.${value}.hint`),
          }))}
          onChange={selectClass}
        />
      )}
      {isNew && accountClass === 'asset' && (
        <SwitchField name="isCash" label={t('accounts.isCash')} hint={t('accounts.isCashHint')} />
      )}
      {!account.key && !isCash && (
        <SegmentedField
          name="cashFlowCategory"
          label={t('accounts.cashFlowCategory')}
          hint={t('accounts.cashFlowHint')}
          options={CASH_FLOW_CATEGORIES.map((value) => ({ value, label: t(`codes:${value}`) }))}
        />
      )}
      {!isNew && !account.key && (
        <SwitchField name="active" label={t('accounts.active')} hint={t('accounts.activeHint')} />
      )}
      {account.key && <Banner tone="info" message={t('accounts.usedByPosting')} />}
    </FormSheet>
  )
}
