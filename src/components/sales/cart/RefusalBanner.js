import { useTranslation } from 'react-i18next'
import { Banner, Button, Row } from '@/src/components/common'
import { useOutbox } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useSession } from '@/src/context/SessionContext'
import { isDraftMissing } from '@/src/offline/draftSync'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { copyCart } from '../state/cartDrafts'
import { getRefusedField } from '../state/cartErrors'
import { useCartActions } from '../state/useCart'
import { openReceipt, useReturnToSell } from '../useSaleNavigation'

const SHOWN_FIELDS = /^(lines\.|contactId|agentId|location|date|note|fixedDiscount|total)/

/** Says that the post was refused. The cause is here only if no line or field shows it. */
export function RefusalBanner({ cart, lineErrors }) {
  const { t } = useTranslation('sales')
  const { role } = useSession().member
  const { refusal } = cart

  if (refusal.code === 'insufficient_stock') {
    const isResolved = Object.keys(lineErrors).length === 0
    const message = t('refusal.stockMessage', { context: role })
    return isResolved ? null : <Banner title={t('refusal.stockTitle')} message={message} />
  }
  if (
    ['document_not_draft', 'version_conflict'].includes(refusal.code) ||
    isDraftMissing(refusal)
  ) {
    return <ConflictBanner cart={cart} />
  }
  const isShownBelow = SHOWN_FIELDS.test(getRefusedField(refusal))
  const message = isShownBelow ? t('refusal.message') : getErrorMessage(refusal)
  return <Banner title={t('refusal.title')} message={message} />
}

/** For a draft that was posted, changed or deleted since this phone read it. */
function ConflictBanner({ cart }) {
  const { t } = useTranslation('sales')
  const outbox = useOutbox()
  const { generateId } = useServices()
  const { clearCart, replaceCart } = useCartActions()
  const returnToSell = useReturnToSell()
  const { code } = cart.refusal

  function discardChanges() {
    outbox.discard(cart.id)
    returnToSell()
    clearCart()
    if (code === 'document_not_draft') openReceipt(cart.id)
  }

  function keepAsNewSale() {
    replaceCart(copyCart(cart, generateId()))
    outbox.discard(cart.id)
  }

  return (
    <>
      <Banner title={t(`conflict.${code}`)} message={t('conflict.message')} />
      <Row gap="sm" align="stretch">
        <Button variant="secondary" label={t('common:discard.confirm')} onPress={discardChanges} />
        <Button variant="secondary" isFlexible label={t('conflict.keep')} onPress={keepAsNewSale} />
      </Row>
    </>
  )
}
