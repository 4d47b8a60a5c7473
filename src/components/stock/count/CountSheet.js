import Joi from 'joi'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Chip, DecimalField, Row, Sheet } from '@/src/components/common'
import { fonts } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { parseDecimal } from '@/src/utils/money'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({ quantity: rules.quantity })

/**
 * Takes the quantity of each product of `queue` in turn, without closing the keyboard. Leaving a
 * product in any way keeps what was typed, and an empty field leaves it uncounted.
 */
export function CountSheet({ queue, count, quantities, onClose }) {
  const { t } = useTranslation('stock')
  const { haptics } = useServices()
  const { formatQuantity } = useFormat()
  const [index, setIndex] = useState(0)
  const [product, nextProduct] = queue.slice(index, index + 2)
  const getValues = ({ id }) => ({ quantity: count.entriesByProductId[id]?.quantity ?? '' })
  const { form, submitWith } = useApiForm({ schema, defaultValues: getValues(product) })
  const expectedQuantity = parseDecimal(quantities?.[product.id])

  function saveQuantity(quantity) {
    if (quantity === null) count.removeEntry(product.id)
    // An unchanged quantity keeps the time at which it was counted.
    else if (quantity !== getValues(product).quantity) count.setQuantity(product.id, quantity)
  }

  function saveAndClose({ quantity }) {
    saveQuantity(quantity)
    onClose()
  }

  function saveAndAdvance({ quantity }) {
    saveQuantity(quantity)
    haptics.signalSelection()
    if (!nextProduct) return onClose()
    setIndex(index + 1)
    form.reset(getValues(nextProduct))
  }

  const closeSheet = () => submitWith(saveAndClose)
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        label={t('common:done')}
        variant={nextProduct ? 'secondary' : 'primary'}
        isFlexible
        onPress={closeSheet}
      />
      {nextProduct && (
        <Button label={t('count.next')} isFlexible onPress={() => submitWith(saveAndAdvance)} />
      )}
    </Row>
  )
  return (
    <FormProvider {...form}>
      <Sheet title={product.name} footer={footer} onClose={closeSheet}>
        <DecimalField
          name="quantity"
          label={t('count.quantity')}
          suffix={product.unit}
          autoFocus
          style={styles.quantity}
        />
        <Row gap="sm" isWrapping>
          {expectedQuantity.gt(0) && (
            <Chip
              icon="checkmark"
              label={t('count.asExpected', {
                quantity: formatQuantity(expectedQuantity, product.unit),
              })}
              onPress={() => saveAndAdvance({ quantity: expectedQuantity.toFixed() })}
            />
          )}
          <Chip label={t('count.noneLeft')} onPress={() => saveAndAdvance({ quantity: '0' })} />
        </Row>
      </Sheet>
    </FormProvider>
  )
}

const styles = StyleSheet.create({
  quantity: { minHeight: 60, fontFamily: fonts.bold, fontSize: 28 },
})
