import { Big } from 'big.js'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useContact } from '@/src/api/contacts'
import { Avatar, ListCard, ListRow } from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { describeBalance, getPosBalance } from '../balances'
import { buildEditorRoute } from '../documentRoutes'

const PAYABLE_TYPES = ['sale', 'purchase']

/** Payments settle a balance and not one document, so the balance limits what is still due. */
function calculateDueAmount({ total, tenderTotal, posId }, contact) {
  const unpaidAmount = Big(total).minus(tenderTotal)
  const balance = getPosBalance(contact, posId)
  return balance.lt(unpaidAmount) ? balance : unpaidAmount
}

/** The contact with its balance, and the payment of what the document left unpaid. */
export function DocumentContact({ document }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { type, status, posId, contactId, contactName } = document
  const contact = useContact(contactId).data
  const dueAmount = calculateDueAmount(document, contact)
  const payment = { type: 'payment', contactId, posId, amount: dueAmount.toFixed(2) }
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={contactName} />}
        title={contactName}
        subtitle={contact && describeBalance(contact, formatters)}
        onPress={contact && (() => router.push(`/contacts/${contactId}`))}
      />
      {status === 'posted' && PAYABLE_TYPES.includes(type) && dueAmount.gt(0) && (
        <ListRow
          icon="cash-outline"
          title={t('actions.recordPayment')}
          titleColor="primary"
          onPress={() => router.push(buildEditorRoute(payment))}
        />
      )}
    </ListCard>
  )
}
