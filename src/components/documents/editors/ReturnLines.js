import { useTranslation } from 'react-i18next'
import { Button, FieldError, ListCard, ListRow, Section } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { findById } from '@/src/utils/records'
import { EditableLine } from '../editing/EditableLine'
import { LineSheet } from '../editing/LineSheet'
import { changeFields } from '../editing/useDraftForm'
import { useLines } from '../editing/useLines'
import { getReturnableQuantity } from './refunds'

/** Every line of the `original`. The form holds only those with a quantity to return. */
export function ReturnLines({ editor, original }) {
  const { t } = useTranslation('documents', { keyPrefix: 'returns' })
  const binding = useLines(editor.shortages, (line) =>
    findById(original.lines, line.originalLineId),
  )

  function returnAllLines() {
    const lines = original.lines
      .filter((line) => getReturnableQuantity(line).gt(0))
      .map((line) => ({ originalLineId: line.id, quantity: getReturnableQuantity(line).toFixed() }))
    changeFields(editor.form, { lines })
  }

  return (
    <Section title={t('items', { context: editor.values.type })}>
      <ListCard>
        {original.lines.map((line) => (
          <ReturnLine key={line.id} originalLine={line} binding={binding} />
        ))}
        <Button
          variant="link"
          icon="checkmark-done"
          label={t('returnAll')}
          onPress={returnAllLines}
        />
      </ListCard>
      <FieldError message={binding.listError} />
    </Section>
  )
}

function ReturnLine({ originalLine, binding: { lines, changeLine, findLineError } }) {
  const { t } = useTranslation('documents')
  const { formatMoney, formatQuantity } = useFormat()
  const sheet = useDisclosure()
  const { id, productName, unit, unitPrice } = originalLine
  const line = lines.find((candidate) => candidate.originalLineId === id)
  const index = line ? lines.indexOf(line) : lines.length
  const maxQuantity = getReturnableQuantity(originalLine)
  const returnableQuantity = maxQuantity.toFixed()
  const setQuantity = (quantity) => changeLine(index, { originalLineId: id, quantity })

  function findReturnError() {
    if (maxQuantity.gte(line.quantity)) return findLineError(index)
    return { message: t('errors:return_quantity_exceeded', { returnableQuantity }), maxQuantity }
  }

  if (!line && maxQuantity.eq(0)) {
    return <ListRow title={productName} titleColor="textMuted" caption={t('returns.allReturned')} />
  }
  return (
    <>
      <EditableLine
        name={productName}
        caption={t('returns.returnable', {
          quantity: formatQuantity(maxQuantity, unit),
          amount: formatMoney(unitPrice),
        })}
        quantity={line?.quantity ?? '0'}
        error={line && findReturnError()}
        onChange={(quantity) =>
          setQuantity(maxQuantity.lt(quantity) ? returnableQuantity : quantity)
        }
        onEdit={sheet.open}
      />
      {sheet.isOpen && (
        <LineSheet
          name={productName}
          unit={unit}
          line={{ quantity: line?.quantity ?? returnableQuantity }}
          onSave={({ quantity }) => setQuantity(quantity)}
          onClose={sheet.close}
        />
      )}
    </>
  )
}
