import { memo, useCallback } from 'react'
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

/** Returns `lines.length`, which appends, if no line has `originalLineId`. */
function findLineIndex(lines, originalLineId) {
  const index = lines.findIndex((line) => line.originalLineId === originalLineId)
  return index === -1 ? lines.length : index
}

/** Every line of the `original`. The form holds only those with a quantity to return. */
export function ReturnLines({ editor, original }) {
  const { t } = useTranslation('documents', { keyPrefix: 'returns' })
  const { lines, listError, getCurrentLines, changeLine, findLineError } = useLines(
    editor.shortages,
    (line) => findById(original.lines, line.originalLineId),
  )

  const changeQuantity = useCallback(
    (originalLineId, quantity) =>
      changeLine(findLineIndex(getCurrentLines(), originalLineId), { originalLineId, quantity }),
    [changeLine, getCurrentLines],
  )

  function renderLine(originalLine) {
    const index = findLineIndex(lines, originalLine.id)
    return (
      <ReturnLine
        key={originalLine.id}
        originalLine={originalLine}
        quantity={lines[index]?.quantity}
        error={lines[index] && findLineError(index)}
        onChange={changeQuantity}
      />
    )
  }

  function returnAllLines() {
    const returnableLines = original.lines
      .filter((line) => getReturnableQuantity(line).gt(0))
      .map((line) => ({ originalLineId: line.id, quantity: getReturnableQuantity(line).toFixed() }))
    changeFields(editor.form, { lines: returnableLines })
  }

  return (
    <Section title={t('items', { context: editor.values.type })}>
      <ListCard>
        {original.lines.map(renderLine)}
        <Button
          variant="link"
          icon="checkmark-done"
          label={t('returnAll')}
          onPress={returnAllLines}
        />
      </ListCard>
      <FieldError message={listError} />
    </Section>
  )
}

// Its props keep their identity, so that a change renders only its own line.
const ReturnLine = memo(function ReturnLine({ originalLine, quantity, error, onChange }) {
  const { t } = useTranslation('documents')
  const { formatMoney, formatQuantity } = useFormat()
  const sheet = useDisclosure()
  const { id, productName, unit, unitPrice } = originalLine
  const maxQuantity = getReturnableQuantity(originalLine)
  const returnableQuantity = maxQuantity.toFixed()

  function findReturnError() {
    if (maxQuantity.gte(quantity ?? 0)) return error
    return { message: t('errors:return_quantity_exceeded', { returnableQuantity }), maxQuantity }
  }

  if (!quantity && maxQuantity.eq(0)) {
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
        quantity={quantity ?? '0'}
        error={findReturnError()}
        onChange={(value) => onChange(id, maxQuantity.lt(value) ? returnableQuantity : value)}
        onEdit={sheet.open}
      />
      {sheet.isOpen && (
        <LineSheet
          name={productName}
          unit={unit}
          line={{ quantity: quantity ?? returnableQuantity }}
          onSave={(line) => onChange(id, line.quantity)}
          onClose={sheet.close}
        />
      )}
    </>
  )
})
