import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, Button, FieldError, Row } from '@/src/components/common'
import { useServices } from '@/src/context/ServicesContext'
import { useCartActions } from '../state/useCart'
import { useReturnToSell } from '../useSaleNavigation'

function findErrorCode(unpaid, hasCustomer) {
  if (unpaid.lt(0)) return 'tenders_exceed_total'
  return unpaid.gt(0) && !hasCustomer ? 'payment_incomplete' : null
}

export function PaymentFooter({ unpaid, hasCustomer, isPosting, isQueued, onPost }) {
  const { t } = useTranslation('sales')
  const { haptics } = useServices()
  const { clearCart } = useCartActions()
  const returnToSell = useReturnToSell()
  // An amount that is still being typed is not an error yet.
  const [isSubmitted, setIsSubmitted] = useState(false)
  const errorCode = findErrorCode(unpaid, hasCustomer)

  function submitPayment() {
    setIsSubmitted(true)
    if (errorCode) haptics.signalError()
    else onPost()
  }

  function startNewSale() {
    returnToSell()
    clearCart()
  }

  return (
    <>
      {isQueued && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('payment.offlineTitle')}
          message={t('payment.offlineMessage')}
        />
      )}
      {isSubmitted && errorCode && <FieldError message={t(`errors:${errorCode}`)} />}
      <Row gap="sm" align="stretch">
        {isQueued && <Button variant="secondary" label={t('sell.title')} onPress={startNewSale} />}
        <Button
          isFlexible
          label={t('payment.post')}
          isLoading={isPosting}
          onPress={submitPayment}
        />
      </Row>
    </>
  )
}
