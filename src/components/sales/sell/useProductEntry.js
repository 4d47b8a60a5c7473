import { useMemo, useState } from 'react'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { addQuantity, findOrCreateLine, MAX_LINE_COUNT } from '../state/cart'
import { useCartActions } from '../state/useCart'

const MEASURED_UNITS = new Set(['kg', 'g', 'lb', 'oz', 'l', 'ml', 'gal', 'm', 'cm', 'ft', 'h'])

/**
 * `addProduct` adds one unit, or asks for the quantity of a product that is weighed or measured.
 * `editProduct` always asks. Both keep their identity, so that they re-render no tile.
 */
export function useProductEntry() {
  const { haptics } = useServices()
  const { showError } = useFeedback()
  const { readCart, changeLine } = useCartActions()
  const [editedLine, setEditedLine] = useState(null)

  const actions = useMemo(() => {
    function selectProduct(product, opensEditor) {
      const { lines } = readCart()
      const line = findOrCreateLine(lines, product.id)
      if (lines.length >= MAX_LINE_COUNT && !lines.includes(line)) {
        showError({ code: 'cart_full', details: { maxLineCount: MAX_LINE_COUNT } })
        return
      }
      haptics.signalSelection()
      if (opensEditor) setEditedLine(line)
      else changeLine(addQuantity(line, 1))
    }
    return {
      addProduct: (product) =>
        selectProduct(product, MEASURED_UNITS.has(product.unit?.toLowerCase())),
      editProduct: (product) => selectProduct(product, true),
      closeEditor: () => setEditedLine(null),
    }
  }, [changeLine, haptics, readCart, showError])

  return { ...actions, editedLine }
}
