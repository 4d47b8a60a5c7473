import { Big } from 'big.js'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useStoredContacts } from '@/src/api/catalog'
import {
  Avatar,
  Column,
  ContactPickerSheet,
  DetailRow,
  FieldError,
  IconCircle,
  ListCard,
  ListRow,
  OptionRow,
  Section,
  useFieldBinding,
} from '@/src/components/common'
import { useFormat, useSession } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { findById } from '@/src/utils/records'
import { describeBalance, getPosBalance, useDocumentContact } from '../balances'

/** The form's `contactId`. `type` and `filter` go to the picker, and `onSelect` gets the contact. */
export function ContactField({ type, filter, onSelect }) {
  const { t } = useTranslation()
  const formatters = useFormat()
  const { value, onChange, error } = useFieldBinding('contactId')
  const storedContacts = useStoredContacts()
  const name = findById(storedContacts, value)?.name
  const contact = useDocumentContact(value).data
  const picker = useDisclosure()

  function selectContact(contactId) {
    onChange(contactId)
    onSelect?.(findById(storedContacts, contactId))
  }

  return (
    <Column gap="xs">
      <ListCard>
        <ListRow
          leading={name ? <Avatar name={name} /> : <IconCircle icon="person-add-outline" />}
          title={name ?? t('contactPicker.title', { context: type })}
          titleColor={name ? 'text' : 'primary'}
          subtitle={contact && describeBalance(contact, formatters)}
          onPress={picker.open}
        />
      </ListCard>
      <FieldError message={error} />
      {picker.isOpen && (
        <ContactPickerSheet
          {...{ type, filter, value }}
          onSelect={selectContact}
          onClose={picker.close}
        />
      )}
    </Column>
  )
}

/** The contact's balance in each POS that has one, as a choice of the document's POS. */
export function PosBalances({ contact }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const { activePosUnits } = useSession()
  const { value: posId, onChange } = useFieldBinding('posId')
  const posUnits = activePosUnits.filter((pos) => !getPosBalance(contact, pos.id).eq(0))
  if (activePosUnits.length === 1 || posUnits.length === 0) return null
  return (
    <Section title={t('payment.balances')}>
      <ListCard>
        {posUnits.map(({ id, name }) => (
          <OptionRow
            key={id}
            option={{
              label: name,
              icon: 'storefront-outline',
              subtitle: describeBalance(
                { ...contact, balance: getPosBalance(contact, id) },
                formatters,
              ),
            }}
            isSelected={id === posId}
            onPress={() => onChange(id)}
          />
        ))}
      </ListCard>
    </Section>
  )
}

/** The contact's balance in the document's POS once `change` is added to it. */
export function ResultingBalance({ contact, change }) {
  const { t } = useTranslation('documents')
  const formatters = useFormat()
  const pos = findById(useSession().posUnits, useWatch({ name: 'posId' }))
  if (!contact || Big(change).eq(0)) return null
  const balance = getPosBalance(contact, pos.id).plus(change)
  return (
    <DetailRow
      label={t('payment.balanceAfter', { store: pos.name })}
      value={describeBalance({ ...contact, balance }, formatters)}
    />
  )
}
