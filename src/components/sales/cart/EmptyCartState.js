import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/src/components/common'
import { useReturnToSell } from '../useSaleNavigation'

export function EmptyCartState() {
  const { t } = useTranslation('sales')
  const returnToSell = useReturnToSell()
  return (
    <EmptyState
      icon="cart-outline"
      title={t('cart.emptyTitle')}
      message={t('cart.emptyMessage')}
      action={{ label: t('cart.addItems'), onPress: returnToSell }}
    />
  )
}
