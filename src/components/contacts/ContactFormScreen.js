import { router, useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useCreateContact } from '@/src/api/catalog'
import { useContact, useUpdateContact } from '@/src/api/contacts'
import {
  Card,
  EmailField,
  FormScreen,
  Header,
  PendingScreen,
  SelectField,
  TextField,
} from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { useGeneratedId } from '@/src/hooks/useGeneratedId'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { useAgentOptions } from './useAgentOptions'

const schema = Joi.object({
  name: rules.name.required(),
  phone: rules.shortText,
  email: rules.email,
  taxNumber: rules.shortText,
  agentId: rules.selection,
})
const EMPTY_FIELDS = { name: '', phone: '', email: '', taxNumber: '', agentId: null }

/** Edits the contact `id`, or creates one of `type`. */
export function ContactFormScreen() {
  const { id, type } = useLocalSearchParams()
  if (id) return <ExistingContactForm id={id} />
  return <NewContactForm type={type === 'supplier' ? 'supplier' : 'customer'} />
}

function NewContactForm({ type }) {
  const { t } = useTranslation('contacts')
  const { showSuccess } = useFeedback()
  const id = useGeneratedId()
  const createContact = useCreateContact()

  async function addContact(values) {
    const { isSynced } = await createContact.mutateAsync({ id, type, ...values })
    showSuccess(t(isSynced ? 'form.added' : 'form.addedOffline', { name: values.name }))
    router.replace(`/contacts/${id}`)
  }

  const title = t('common:contactPicker.create', { context: type })
  return <ContactForm title={title} contact={{ type, ...EMPTY_FIELDS }} onSubmit={addContact} />
}

function ExistingContactForm({ id }) {
  const { t } = useTranslation('contacts')
  const { showSuccess } = useFeedback()
  const contact = useContact(id)
  const updateContact = useUpdateContact(id)

  async function saveContact(values) {
    await updateContact.mutateAsync(values)
    showSuccess(t('form.saved'))
    goBack()
  }

  const title = t('form.edit')
  if (!contact.data) return <PendingScreen title={title} navigation="close" query={contact} />
  return <ContactForm title={title} contact={contact.data} onSubmit={saveContact} />
}

function ContactForm({ title, contact, onSubmit }) {
  const { t } = useTranslation('contacts')
  const agentOptions = useAgentOptions(contact)
  const { name, phone, email, taxNumber, agentId } = contact
  const defaultValues = { name, phone, email, taxNumber, agentId }
  const apiForm = useApiForm({ schema, defaultValues, onSubmit })
  return (
    <FormScreen {...apiForm} header={<Header title={title} navigation="close" />}>
      <Card gap="md">
        <TextField name="name" label={t('fields.name')} autoCapitalize="words" autoFocus={!name} />
        <TextField name="phone" label={t('fields.phone')} inputMode="tel" isOptional />
        <EmailField name="email" label={t('fields.email')} autoComplete="off" isOptional />
        <TextField
          name="taxNumber"
          label={t('fields.taxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
        {agentOptions.length > 0 && (
          <SelectField
            name="agentId"
            label={t('codes:agent')}
            options={agentOptions}
            hint={t('form.agentHint')}
          />
        )}
      </Card>
    </FormScreen>
  )
}
