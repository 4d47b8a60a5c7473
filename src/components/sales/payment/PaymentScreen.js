import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import {
  Banner,
  Column,
  Figure,
  Header,
  HeaderAction,
  Screen,
  StatusScreen,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useFormat } from '@/src/context/SessionContext'
import { EmptyCartState } from '../cart/EmptyCartState'
import { SaleGuard } from '../SaleGuard'
import { useLineErrors, useSale, useSaleCustomer } from '../state/useSale'
import { createPayment, restorePayment, settlePayment } from './payment'
import { PaymentFooter } from './PaymentFooter'
import { SinglePayment } from './SinglePayment'
import { SplitPayment } from './SplitPayment'
import { usePostSale } from './usePostSale'

export function PaymentScreen() {
  const { t } = useTranslation('sales')
  return (
    <SaleGuard title={t('payment.title')}>
      <Payment />
    </SaleGuard>
  )
}

function Payment() {
  const { t } = useTranslation('sales')
  const { formatMoney } = useFormat()
  const customer = useSaleCustomer()
  const currentSale = useSale()
  const { postSale, submittedSale, isQueued } = usePostSale()
  // Posting empties the cart while this screen is still visible.
  const sale = submittedSale ?? currentSale
  const isPosting = Boolean(submittedSale)
  const [payment, setPayment] = useState(() => restorePayment(sale.cart, sale.total))
  if (sale.lines.length === 0) {
    return (
      <StatusScreen title={t('payment.title')}>
        <EmptyCartState />
      </StatusScreen>
    )
  }

  const { isSplit } = payment
  const settlement = settlePayment(payment, sale.total)
  const PaymentForm = isSplit ? SplitPayment : SinglePayment
  const header = (
    <Header
      title={t('payment.title')}
      subtitle={customer?.name ?? t('customer.walkIn')}
      actions={
        <HeaderAction
          label={t(isSplit ? 'payment.single' : 'payment.split')}
          isDisabled={isPosting}
          onPress={() => setPayment(createPayment({ isSplit: !isSplit }))}
        />
      }
    />
  )
  const footer = (
    <PaymentFooter
      unpaid={settlement.unpaid}
      hasCustomer={Boolean(sale.cart.contactId)}
      isPosting={isPosting}
      isQueued={isQueued}
      onPost={() => postSale(sale, settlement.tenders, payment.method)}
    />
  )
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isPosting && styles.locked}
        contentContainerStyle={styles.content}
      >
        {!isPosting && <StockWarning sale={sale} />}
        <Column align="center" accessible style={styles.total}>
          <Text variant="label" color="textMuted">
            {t('payment.toPay')}
          </Text>
          <Figure variant="display" align="center">
            {formatMoney(sale.total)}
          </Figure>
        </Column>
        <PaymentForm
          total={sale.total}
          hasCustomer={Boolean(sale.cart.contactId)}
          payment={payment}
          settlement={settlement}
          onChange={setPayment}
        />
      </ScrollView>
    </Screen>
  )
}

/** Warns before money is taken for a sale that the server is likely to refuse. */
function StockWarning({ sale }) {
  const { t } = useTranslation('sales')
  const errors = useLineErrors(sale)
  const line = sale.lines.find(({ key }) => errors[key]?.code === 'insufficient_stock')
  if (!line) return null
  return <Banner tone="warning" message={t('payment.stockWarning', { name: line.product.name })} />
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingVertical: spacing.md },
  total: { paddingVertical: spacing.sm },
  locked: { pointerEvents: 'none' },
})
