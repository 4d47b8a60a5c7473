import { useTranslation } from 'react-i18next'
import { useStoredContacts } from '@/src/api/catalog'
import { useContact } from '@/src/api/contacts'
import {
  Avatar,
  Column,
  ContactPickerSheet,
  FieldError,
  IconCircle,
  ListCard,
  ListRow,
  useFieldBinding,
} from '@/src/components/common'
import { useFormat } from '@/src/context/SessionContext'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { findById } from '@/src/utils/records'
import { describeBalance } from '../balances'

/** The form's `contactId`. `type` and `filter` go to the picker, and `onSelect` gets the contact. */
export function ContactField({ type, filter, onSelect }) {
  const { t } = useTranslation()
  const formatters = useFormat()
  const { value, onChange, error } = useFieldBinding('contactId')
  const storedContacts = useStoredContacts()
  const name = findById(storedContacts, value)?.name
  const contact = useContact(value).data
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
