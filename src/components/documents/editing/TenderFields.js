import { useTranslation } from 'react-i18next'
import {
  Chip,
  DecimalInput,
  IconButton,
  Row,
  SegmentedControl,
  Text,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { TENDER_METHODS } from '@/src/utils/tenderMethods'
import { createTender } from './tenders'
import { useTenders } from './useTenders'

const UNPAID = 'unpaid'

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
  const unusedMethods = TENDER_METHODS.filter(
    (method) => !tenders.some((tender) => tender.method === method),
  )
  const getLabel = (method) => t(`editor.methods.${method}`)
  const options = TENDER_METHODS.map((method) => ({ value: method, label: getLabel(method) }))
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
