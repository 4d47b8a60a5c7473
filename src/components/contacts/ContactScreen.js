import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useContact, useDeleteContact, useUpdateContact } from '@/src/api/contacts'
import {
  Banner,
  Button,
  Header,
  HeaderAction,
  MenuSheet,
  PendingScreen,
  Row,
  Screen,
  SegmentedControl,
} from '@/src/components/common'
import { DocumentList } from '@/src/components/documents/DocumentList'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { useRecordRemoval } from '@/src/hooks/useRecordRemoval'
import { findById } from '@/src/utils/records'
import { ContactDetails } from './ContactDetails'
import { ContactStatement } from './ContactStatement'
import { ContactSummary } from './ContactSummary'
import { useContactActions } from './useContactActions'
import { useOwnStoredContacts } from './useContactList'

const TABS = ['statement', 'history', 'details']

export function ContactScreen() {
  const { t } = useTranslation('contacts')
  const { id } = useLocalSearchParams()
  const query = useContact(id)
  const storedContact = findById(useOwnStoredContacts(), id)
  const contact = query.error?.status === 404 ? storedContact : (query.data ?? storedContact)
  if (contact) return <ContactOverview contact={contact} onRefresh={query.refetch} />
  return <PendingScreen title={t('detail.title')} query={query} />
}

function ContactOverview({ contact, onRefresh }) {
  const { t } = useTranslation('contacts')
  const { id, type, name } = contact
  const [tab, setTab] = useState('statement')
  const menu = useDisclosure()
  const actions = useContactActions(contact)
  const { deleteAction, inactiveBanner } = useRecordRemoval({
    namespace: 'contacts',
    name,
    deletion: useDeleteContact(id),
    update: useUpdateContact(id),
  })

  const headerActions = (
    <>
      <HeaderAction
        icon="create-outline"
        label={t('common:edit')}
        onPress={() => router.push(`/contacts/edit?id=${id}`)}
      />
      <HeaderAction icon="ellipsis-horizontal" label={t('common:more')} onPress={menu.open} />
    </>
  )
  const listHeader = (
    <>
      {!contact.active && <Banner {...inactiveBanner} />}
      <ContactSummary contact={contact} actions={[actions.call, actions.mail, actions.prices]} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  )
  const footer = (
    <Row gap="sm" align="stretch">
      {actions.trade && <Button variant="secondary" {...actions.trade} />}
      <Button isFlexible {...actions.payment} />
    </Row>
  )
  return (
    <Screen
      header={<Header title={name} subtitle={t(`codes:${type}`)} actions={headerActions} />}
      footer={footer}
    >
      {tab === 'statement' && (
        <ContactStatement contact={contact} header={listHeader} onRefresh={onRefresh} />
      )}
      {tab === 'history' && <DocumentList filters={{ contactId: id }} header={listHeader} />}
      {tab === 'details' && <ContactDetails contact={contact} header={listHeader} />}
      {menu.isOpen && (
        <MenuSheet title={name} actions={[actions.adjustment, deleteAction]} onClose={menu.close} />
      )}
    </Screen>
  )
}
