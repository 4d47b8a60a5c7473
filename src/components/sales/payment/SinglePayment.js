import { useTranslation } from 'react-i18next'
import { EmptyState, SegmentedControl } from '@/src/components/common'
import { APPEARANCE_BY_METHOD, TENDER_METHODS, UNPAID_APPEARANCE } from '@/src/utils/tenderMethods'
import { CustomerCard } from '../cart/CustomerCard'
import { CashPayment } from './CashPayment'
import { createPayment, PAY_LATER } from './payment'

/** The whole amount by one method. */
export function SinglePayment(props) {
  const { t } = useTranslation('sales')
  const { hasCustomer, payment, onChange } = props
  const { method } = payment
  const options = [...TENDER_METHODS, PAY_LATER].map((value) => ({
    value,
    label: t(`payment.methods.${value}`),
  }))
  const instruction = method === PAY_LATER && !hasCustomer ? 'chooseCustomer' : method
  return (
    <>
      <SegmentedControl
        options={options}
        value={method}
        onChange={(value) => onChange(createPayment({ method: value }))}
      />
      {method === PAY_LATER && <CustomerCard />}
      {method === 'cash' ? (
        <CashPayment {...props} />
      ) : (
        <EmptyState
          {...(APPEARANCE_BY_METHOD[method] ?? UNPAID_APPEARANCE)}
          title={t(`payment.instructions.${instruction}.title`)}
          message={t(`payment.instructions.${instruction}.message`)}
        />
      )}
    </>
  )
}
