import { useFieldArray, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Card,
  IconButton,
  MoneyField,
  Row,
  SelectField,
  Text,
  useFieldBinding,
} from '@/src/components/common'
import { AccountCode } from '../accounts/AccountCode'
import { buildBalancingLine, MAX_LINE_COUNT, MIN_LINE_COUNT } from './manualEntry'

export function EntryLines({ accounts }) {
  const { t } = useTranslation('finance')
  const { getValues, clearErrors } = useFormContext()
  const { fields, append, remove } = useFieldArray({ name: 'lines' })
  const accountOptions = accounts
    .filter((account) => !account.isControl)
    .map((account) => ({
      value: account.id,
      label: account.name,
      keywords: account.code,
      caption: t(`codes:${account.accountClass}`),
      leading: <AccountCode account={account} />,
    }))

  function addLine() {
    clearErrors('root')
    append(buildBalancingLine(getValues('lines')), { shouldFocus: false })
  }

  function removeLine(index) {
    clearErrors('root')
    remove(index)
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <LineCard
          key={id}
          index={index}
          accountOptions={accountOptions}
          onRemove={fields.length > MIN_LINE_COUNT ? () => removeLine(index) : undefined}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <Button variant="secondary" icon="add" label={t('form.addLine')} onPress={addLine} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('form.controlAccounts')}
      </Text>
    </>
  )
}

function LineCard({ index, accountOptions, onRemove }) {
  const { t } = useTranslation('finance')
  const number = index + 1
  const removeButton = onRemove && (
    <IconButton
      icon="trash-outline"
      size={18}
      color="textMuted"
      label={t('form.removeLine', { number })}
      onPress={onRemove}
    />
  )
  return (
    <Card gap="md">
      <SelectField
        name={`lines.${index}.accountId`}
        label={t('form.account', { number })}
        placeholder={t('form.chooseAccount')}
        options={accountOptions}
        trailing={removeButton}
      />
      <Row align="flex-start">
        <SideField index={index} side="debit" oppositeSide="credit" />
        <SideField index={index} side="credit" oppositeSide="debit" />
      </Row>
    </Card>
  )
}

/** A line has one side only, so typing in this field empties the opposite one. */
function SideField({ index, side, oppositeSide }) {
  const { t } = useTranslation('finance')
  const { setValue, clearErrors } = useFormContext()
  const name = `lines.${index}.${side}`
  const oppositeName = `lines.${index}.${oppositeSide}`
  const { onChange } = useFieldBinding(name)
  const label = t(`columns:${side}`)

  function changeAmount(text) {
    if (text) setValue(oppositeName, '')
    clearErrors(['root', oppositeName])
    onChange(text)
  }

  return (
    <MoneyField
      name={name}
      label={label}
      aria-label={t('form.lineField', { label, number: index + 1 })}
      onChange={changeAmount}
      isFlexible
    />
  )
}
