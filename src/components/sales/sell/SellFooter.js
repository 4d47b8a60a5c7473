import { router } from 'expo-router'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { Button, Row } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { countItems } from '../state/cart'
import { isChargeable } from '../state/cartErrors'
import { useSale } from '../state/useSale'
import { ConfirmationBar } from './ConfirmationBar'
import { DraftsButton } from './DraftsButton'

function openStep(route) {
  Keyboard.dismiss()
  router.navigate(route)
}

export const SellFooter = memo(function SellFooter() {
  const { t } = useTranslation('sales')
  const { formatMoney, formatQuantity } = useFormat()
  const sale = useSale()
  const { cart } = sale
  const itemCount = countItems(cart.lines)
  const total = formatMoney(sale.total)
  return (
    <>
      {cart.previousId && <ConfirmationBar id={cart.previousId} posId={cart.posId} />}
      <Row gap="sm" align="stretch">
        {cart.id ? (
          <Button
            variant="secondary"
            icon="cart-outline"
            label={formatQuantity(itemCount)}
            aria-label={t('sell.openCart', { count: itemCount.toNumber() })}
            onPress={() => openStep('/sale/cart')}
          />
        ) : (
          <DraftsButton posId={cart.posId} />
        )}
        <Button
          isFlexible
          label={t('sell.charge')}
          detail={total}
          aria-label={t('cart.charge', { total })}
          isDisabled={cart.lines.length === 0}
          onPress={() => openStep(isChargeable(sale) ? '/sale/payment' : '/sale/cart')}
        />
      </Row>
    </>
  )
})
