import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useQueueDraft } from '@/src/api/drafts'
import { Button, FieldError, Row } from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useFormat } from '@/src/context/SessionContext'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { ReceiptSection } from '../receipt/ReceiptCard'
import { listTotalRows } from '../receipt/receiptRows'
import { convertSaleToDraft } from '../state/cartDrafts'
import { isChargeable } from '../state/cartErrors'
import { useCartActions } from '../state/useCart'
import { useReturnToSell } from '../useSaleNavigation'

export function CartFooter({ sale, error }) {
  const { t } = useTranslation('sales')
  const formatters = useFormat()
  const { haptics } = useServices()
  const { clearCart } = useCartActions()
  const queueDraft = useQueueDraft()
  const returnToSell = useReturnToSell()
  const isDisabled = !isChargeable(sale)

  // The next customer does not wait for the server. A refused draft stays on the Sync screen.
  function saveDraft() {
    queueDraft(convertSaleToDraft(sale))
    returnToSell()
    clearCart(sale.cart.id)
    haptics.signalSuccess()
  }

  return (
    <>
      <ReceiptSection rows={listTotalRows(sale, formatters)} />
      {error && <FieldError message={getErrorMessage(error)} />}
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          label={t('cart.saveDraft')}
          isDisabled={isDisabled}
          onPress={saveDraft}
        />
        <Button
          isFlexible
          label={t('cart.charge', { total: formatters.formatMoney(sale.total) })}
          isDisabled={isDisabled}
          onPress={() => router.navigate('/sale/payment')}
        />
      </Row>
    </>
  )
}
