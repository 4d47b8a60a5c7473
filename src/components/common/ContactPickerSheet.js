import Joi from 'joi'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCatalog, useCreateContact, useStoredContacts } from '@/src/api/catalog'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { rules } from '@/src/utils/validation'
import { Avatar } from './Avatar'
import { ListCard } from './Card'
import { EmptyState } from './EmptyState'
import { FormSheet } from './form/Form'
import { TextField } from './form/TextField'
import { ListRow } from './ListRow'
import { OptionRow, SearchSheet } from './PickerSheet'
import { QueryFallback } from './QueryContent'

const newContactSchema = Joi.object({ name: rules.name.required(), phone: rules.shortText })
const isActive = (contact) => contact.active

/**
 * Picks a stored contact, and calls `onSelect` with its id. With a `type` it can also create one.
 * `noneLabel` adds a row that selects null. `filter` must keep its identity between renders.
 */
export function ContactPickerSheet({
  type,
  value,
  noneLabel,
  filter = isActive,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation()
  const catalog = useCatalog()
  const allContacts = useStoredContacts()
  const [newContactName, setNewContactName] = useState(null)
  const contacts = useMemo(
    () => allContacts.filter((contact) => (!type || contact.type === type) && filter(contact)),
    [allContacts, filter, type],
  )

  function selectContact(contactId) {
    onClose()
    onSelect(contactId)
  }

  const renderHeader = (search) => (
    <ListCard>
      <ListRow
        icon="person-add-outline"
        title={t('contactPicker.create', { context: type })}
        onPress={() => setNewContactName(search)}
      />
      {noneLabel && (
        <OptionRow
          option={{ label: noneLabel, icon: 'walk-outline', tone: 'neutral' }}
          isSelected={!value}
          onPress={() => selectContact(null)}
        />
      )}
    </ListCard>
  )
  const renderRow = ({ id, name, phone, type: contactType }) => (
    <OptionRow
      option={{
        label: name,
        subtitle: type ? phone : t(`codes:${contactType}`),
        leading: <Avatar name={name} />,
      }}
      isSelected={id === value}
      onPress={() => selectContact(id)}
    />
  )
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('contactPicker.emptyTitle')}
      message={t('contactPicker.emptyMessage')}
    />
  )

  return (
    <SearchSheet
      title={t('contactPicker.title', { context: type })}
      placeholder={t('contactPicker.search')}
      records={contacts}
      renderHeader={type && renderHeader}
      renderRow={renderRow}
      emptyState={catalog.data ? emptyState : <QueryFallback query={catalog} />}
      onClose={onClose}
    >
      {newContactName !== null && (
        <NewContactSheet
          type={type}
          name={newContactName}
          onCreated={selectContact}
          onClose={() => setNewContactName(null)}
        />
      )}
    </SearchSheet>
  )
}

function NewContactSheet({ type, name, onCreated, onClose }) {
  const { t } = useTranslation()
  const id = useGeneratedId()
  const createContact = useCreateContact()
  const apiForm = useApiForm({
    schema: newContactSchema,
    defaultValues: { name, phone: '' },
    async onSubmit(values) {
      await createContact.mutateAsync({ id, type, ...values })
      onCreated(id)
    },
  })
  return (
    <FormSheet {...apiForm} title={t('contactPicker.create', { context: type })} onClose={onClose}>
      <TextField name="name" label={t('contactPicker.name')} autoCapitalize="words" autoFocus />
      <TextField name="phone" label={t('contactPicker.phone')} inputMode="tel" isOptional />
    </FormSheet>
  )
}
