import { useTranslation } from 'react-i18next'
import { useContact } from '@/src/api/contacts'
import { Avatar, ContactPickerSheet, ListCard } from '@/src/components/common'
import { describeBalance } from '@/src/components/documents/balances'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useCartActions, useCartValue } from '../state/useCart'
import { useSaleCustomer } from '../state/useSale'
import { FieldRow } from './FieldRow'

function useCustomerSubtitle(customer) {
  const { t } = useTranslation('sales')
  const formatters = useFormat()
  const { can, member } = useSession()
  const isUnsynced = useOutboxItems().some((item) => item.id === customer?.id)
  // An agent may read the balance of their own customers only.
  const isReadable = Boolean(customer) && (can('manage') || customer.agentId === member.id)
  const contact = useContact(customer?.id, { enabled: isReadable && !isUnsynced }).data

  if (!customer) return t('customer.choose')
  if (isUnsynced) return t('customer.unsynced')
  return contact ? describeBalance(contact, formatters) : customer.phone
}

export function CustomerCard({ error }) {
  const { t } = useTranslation('sales')
  const { changeCart } = useCartActions()
  const contactId = useCartValue((cart) => cart.contactId)
  const customer = useSaleCustomer()
  const picker = useDisclosure()
  return (
    <>
      <ListCard>
        <FieldRow
          icon="person-add-outline"
          leading={customer && <Avatar name={customer.name} />}
          title={customer?.name ?? t(contactId ? 'customer.unknown' : 'customer.walkIn')}
          subtitle={useCustomerSubtitle(customer)}
          error={error}
          onPress={picker.open}
        />
      </ListCard>
      {picker.isOpen && (
        <ContactPickerSheet
          type="customer"
          value={contactId}
          noneLabel={t('customer.walkIn')}
          onSelect={(id) => changeCart({ contactId: id })}
          onClose={picker.close}
        />
      )}
    </>
  )
}
