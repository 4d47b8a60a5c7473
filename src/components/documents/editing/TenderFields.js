import { Big } from 'big.js'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  Card,
  Chip,
  DecimalInput,
  DetailRow,
  IconButton,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { APPEARANCE_BY_METHOD } from '../documentTypes'
import { createTender, fillRemainder, sumTenders } from './tenders'

const METHODS = Object.keys(APPEARANCE_BY_METHOD)
const UNPAID = 'unpaid'

/** With a `total`, the automatic tender shows what the others leave of it. */
export function useTenders(total) {
  const { field, fieldState } = useController({ name: 'tenders' })
  const { value, onChange } = field
  const { error } = fieldState
  return {
    tenders: total ? fillRemainder(value, total) : value,
    setTenders: onChange,
    changeTender: (index, changes) =>
      onChange(
        value.map((tender, other) => (other === index ? { ...tender, ...changes } : tender)),
      ),
    // An error of the whole list appears under its last amount.
    getError: (index) =>
      error?.[index]?.amount?.message ?? (index === value.length - 1 ? error?.message : undefined),
  }
}

export function TenderAmountInput({ binding, index, ...props }) {
  const { currencySymbol, formatAmount } = useFormat()
  return (
    <DecimalInput
      prefix={currencySymbol}
      placeholder={formatAmount(0)}
      value={binding.tenders[index].amount}
      error={binding.getError(index)}
      onChange={(amount) => binding.changeTender(index, { amount, isAutomatic: false })}
      {...props}
    />
  )
}

/** The form's `tenders`. `unpaidLabel` adds the choice of having none. */
export function TenderFields({ total, unpaidLabel }) {
  const { t } = useTranslation('documents')
  const binding = useTenders(total)
  const { tenders, setTenders, changeTender } = binding
  const isSplit = tenders.length > 1
  const unusedMethods = METHODS.filter(
    (method) => !tenders.some((tender) => tender.method === method),
  )
  const getLabel = (method) => t(`editor.methods.${method}`)
  const options = METHODS.map((method) => ({ value: method, label: getLabel(method) }))
  if (unpaidLabel) options.push({ value: UNPAID, label: unpaidLabel })

  function selectMethod(method) {
    if (method === UNPAID) setTenders([])
    else if (tenders.length === 0) setTenders([createTender(method)])
    else changeTender(0, { method })
  }

  function addTender(method) {
    const fixedTenders = tenders.map((tender) => ({ ...tender, isAutomatic: false }))
    setTenders([...fixedTenders, createTender(method)])
  }

  const renderRemoveButton = (tender) => (
    <IconButton
      icon="close-circle"
      size={18}
      color="textMuted"
      label={t('editor.removeMethod', { method: getLabel(tender.method) })}
      onPress={() => setTenders(tenders.filter((other) => other !== tender))}
    />
  )
  return (
    <>
      {!isSplit && (
        <SegmentedControl
          options={options}
          value={tenders[0]?.method ?? UNPAID}
          onChange={selectMethod}
        />
      )}
      {tenders.map((tender, index) => (
        <TenderAmountInput
          key={index}
          binding={binding}
          index={index}
          label={
            isSplit
              ? t('editor.methodAmount', { method: getLabel(tender.method) })
              : t('fields.amount')
          }
          trailing={isSplit && renderRemoveButton(tender)}
        />
      ))}
      {tenders.length > 0 && unusedMethods.length > 0 && (
        <Row gap="sm" isWrapping>
          <Text variant="caption" color="textMuted">
            {t('editor.splitWith')}
          </Text>
          {unusedMethods.map((method) => (
            <Chip
              key={method}
              icon="add"
              label={getLabel(method)}
              onPress={() => addTender(method)}
            />
          ))}
        </Row>
      )}
    </>
  )
}

/** How a purchase or a return is paid. What the tenders leave of `total` goes to the balance. */
export function SettlementSection({ total, requiresFullPayment }) {
  const { t } = useTranslation('documents', { keyPrefix: 'detail' })
  const { formatMoney } = useFormat()
  const [context, tenders] = useWatch({ name: ['type', 'tenders'] })
  const unpaidAmount = Big(total).minus(sumTenders(fillRemainder(tenders, total)))
  return (
    <Section title={t('tenders', { context })}>
      <Card gap="md">
        <TenderFields
          total={total}
          unpaidLabel={!requiresFullPayment && t('unpaid', { context })}
        />
        {!requiresFullPayment && unpaidAmount.gt(0) && (
          <DetailRow label={t('unpaidHint', { context })} value={formatMoney(unpaidAmount)} />
        )}
      </Card>
    </Section>
  )
}
