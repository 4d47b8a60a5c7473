import Joi from 'joi'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Chip, DecimalField, IconButton, Row, Sheet } from '@/src/components/common'
import { fonts } from '@/src/config/theme'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { parseDecimal } from '@/src/utils/money'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({ quantity: rules.quantity })

/**
 * Takes the quantity of each product of `queue` in turn, without closing the keyboard. Leaving a
 * product in any way keeps what was typed, and an empty field changes nothing.
 */
export function CountSheet({ queue, count, quantities, onClose }) {
  const { t } = useTranslation('stock')
  const { haptics } = useServices()
  const { formatDateTime, formatQuantity } = useFormat()
  const [index, setIndex] = useState(0)
  const [product, nextProduct] = queue.slice(index, index + 2)
  const { form, submitWith } = useApiForm({ schema, defaultValues: { quantity: '' } })
  const entry = count.entriesByProductId[product.id]
  const expectedQuantity = parseDecimal(quantities?.[product.id])

  function saveQuantity(quantity) {
    if (quantity !== null) count.setQuantity(product.id, quantity)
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
    form.reset()
  }

  const closeSheet = () => submitWith(saveAndClose)
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={20}
      color="textMuted"
      label={t('count.clear')}
      onPress={() => count.removeEntry(product.id)}
    />
  )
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
          trailing={entry && clearButton}
          placeholder={entry && formatQuantity(entry.quantity)}
          hint={entry && t('count.countedAt', { time: formatDateTime(entry.countedAt) })}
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
