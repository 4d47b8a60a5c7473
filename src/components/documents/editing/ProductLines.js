import { Big } from 'big.js'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog } from '@/src/api/catalog'
import { useStockQuantities } from '@/src/api/stock'
import { FieldError, ListCard, Section } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { findById } from '@/src/utils/records'
import { isStockType } from '../documentTypes'
import { LineBadges } from '../LineBadges'
import { AddProductRow } from './AddProductRow'
import { EditableLine } from './EditableLine'
import { LineSheet } from './LineSheet'
import { useLines } from './useLines'

/**
 * The lines of a `useDraftForm` result, with the picker and the scanner that add to them.
 *
 * New lines get `direction`, and `isFiltered` lists only the lines that have it. `pricedLines`
 * give each line's `unitPrice` and `subtotal`. `renderFields(index)` adds to the line's sheet.
 */
export function ProductLines({
  editor: { values, shortages },
  title,
  emptyMessage,
  addLabel,
  direction,
  isFiltered,
  warehouseId = values.warehouseId,
  pricedLines,
  renderFields,
}) {
  const { t } = useTranslation('documents')
  const { formatMoney, formatQuantity } = useFormat()
  const { products } = useCatalog().data
  const quantities = useStockQuantities(warehouseId).data
  const { lines, listError, getCurrentLines, changeLine, findLineError } = useLines(shortages)
  const [editedIndex, setEditedIndex] = useState(null)
  const isListed = (line) => !isFiltered || line.direction === direction
  const listedCount = lines.filter(isListed).length
  const getProduct = (line) =>
    findById(products, line.productId) ?? { name: t('editor.unknownProduct') }

  /** Returns the index of the product's line. An existing line grows by `increment`. */
  function addProduct({ id }, increment) {
    // The camera can report several products before the next render.
    const currentLines = getCurrentLines()
    const line = currentLines.find((other) => other.productId === id && isListed(other))
    const index = line ? currentLines.indexOf(line) : currentLines.length
    const quantity = line ? Big(line.quantity).plus(increment).toFixed() : '1'
    changeLine(index, { productId: id, direction, ...line, quantity })
    return index
  }

  function describeLine(line, index) {
    if (pricedLines) return t('editor.each', { amount: formatMoney(pricedLines[index].unitPrice) })
    if (!quantities) return undefined
    const quantity = formatQuantity(quantities[line.productId] ?? 0, getProduct(line).unit)
    return t('common:productPicker.inStock', { quantity })
  }

  const renderLine = (line, index) => (
    <ProductLine
      key={index}
      index={index}
      type={values.type}
      name={getProduct(line).name}
      amount={pricedLines?.[index].subtotal}
      caption={describeLine(line, index)}
      quantity={line.quantity}
      direction={line.direction}
      discountPercent={line.discountPercent}
      error={findLineError(index)}
      onChange={changeLine}
      onEdit={setEditedIndex}
    />
  )
  const editedLine = lines[editedIndex]
  return (
    <Section title={title ?? t('detail.items')} detail={listedCount > 1 && String(listedCount)}>
      <ListCard>
        {lines.map((line, index) => isListed(line) && renderLine(line, index))}
        <AddProductRow
          label={addLabel ?? t('editor.addItem')}
          message={listedCount === 0 && emptyMessage}
          warehouseId={warehouseId}
          excludesServices={isStockType(values.type)}
          onSelect={(product) => setEditedIndex(addProduct(product, 0))}
          onScan={(product) => addProduct(product, 1)}
        />
      </ListCard>
      {(!isFiltered || listedCount === 0) && <FieldError message={listError} />}
      {editedLine && (
        <LineSheet
          name={getProduct(editedLine).name}
          unit={getProduct(editedLine).unit}
          line={editedLine}
          onSave={(line) => changeLine(editedIndex, line)}
          onClose={() => setEditedIndex(null)}
        >
          {renderFields?.(editedIndex)}
        </LineSheet>
      )}
    </Section>
  )
}

// Its props are plain values and stable functions, so that a change renders only its own line.
const ProductLine = memo(function ProductLine({
  index,
  type,
  direction,
  discountPercent,
  onChange,
  onEdit,
  ...props
}) {
  return (
    <EditableLine
      onChange={(quantity) => onChange(index, { quantity })}
      onEdit={() => onEdit(index)}
      {...props}
    >
      <LineBadges type={type} line={{ direction, discountPercent }} />
    </EditableLine>
  )
})
