import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, Column, FieldError, MenuSheet, Row } from '@/src/components/common'
import { buildEditorRoute } from '@/src/components/documents/documentRoutes'
import { describeShortage } from '@/src/components/documents/shortages'
import { spacing } from '@/src/config/theme'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { addQuantity } from '../state/cart'
import { useCartActions } from '../state/useCart'
import { useSaleLocation } from '../state/useSaleLocation'

/** The `error` of a line, and the action that corrects it. */
export function LineError({ line, error }) {
  const { t } = useTranslation('sales')
  const { changeLine } = useCartActions()
  const { key, productId, quantity } = line
  if (error.code === 'insufficient_stock') return <Shortage line={line} {...error.details} />
  const isPriceError = /unitPrice|discountPercent|taxRateId/.test(error.details?.field)
  return (
    <ErrorRow message={getErrorMessage(error)}>
      <Button
        variant="link"
        label={t(isPriceError ? 'line.reset' : 'common:remove')}
        onPress={() => changeLine({ key, productId, quantity: isPriceError ? quantity : '0' })}
      />
    </ErrorRow>
  )
}

function ErrorRow({ message, children }) {
  return (
    <Row justify="space-between" isWrapping style={styles.row}>
      <Column style={styles.message}>
        <FieldError message={message} />
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  )
}

function Shortage({ line, availableQuantity, missingQuantity }) {
  const { t } = useTranslation('sales')
  const { formatQuantity } = useFormat()
  const { can } = useSession()
  const { warehouse } = useSaleLocation()
  const { changeLine } = useCartActions()
  const stockMenu = useDisclosure()
  const reducedLine = addQuantity(line.cartLine, missingQuantity.neg())
  const reduceLabel = Big(reducedLine.quantity).gt(0)
    ? t('shortage.reduce', { quantity: formatQuantity(reducedLine.quantity) })
    : t('common:remove')
  const shortage = { availableQuantity, warehouseName: warehouse.name }
  return (
    <>
      <ErrorRow message={describeShortage(shortage, { formatQuantity })}>
        <Button variant="link" label={reduceLabel} onPress={() => changeLine(reducedLine)} />
        {can('manage') && (
          <Button variant="link" label={t('shortage.addStock')} onPress={stockMenu.open} />
        )}
      </ErrorRow>
      {stockMenu.isOpen && (
        <AddStockMenu productId={line.productId} warehouse={warehouse} onClose={stockMenu.close} />
      )}
    </>
  )
}

function AddStockMenu({ productId, warehouse: { id: warehouseId, posId }, onClose }) {
  const { t } = useTranslation('sales')
  const defineAction = (name, icon, route) => ({
    icon,
    tone: 'info',
    title: t(`shortage.${name}.title`),
    subtitle: t(`shortage.${name}.subtitle`),
    onPress: () => router.push(route),
  })
  const purchase = { type: 'purchase', productId, posId, warehouseId }
  const transfer = { type: 'transfer', productId, destinationWarehouseId: warehouseId }
  const actions = [
    defineAction('purchase', 'bag-handle-outline', buildEditorRoute(purchase)),
    defineAction('transfer', 'swap-horizontal-outline', buildEditorRoute(transfer)),
    defineAction('count', 'clipboard-outline', `/stock/count?posId=${posId}`),
  ]
  return <MenuSheet title={t('shortage.addStock')} actions={actions} onClose={onClose} />
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingTop: spacing.xs },
  message: { flexShrink: 1, paddingVertical: spacing.xs },
  // Offsets the padding that gives the links their touch size.
  actions: { marginHorizontal: -spacing.xs - 1, marginVertical: -spacing.sm },
})
