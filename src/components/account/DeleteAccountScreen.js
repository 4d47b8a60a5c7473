import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useDeleteOwnAccount } from '@/src/api/ownAccount'
import { Banner, Card, FormScreen, Header, PasswordField } from '@/src/components/common'
import { useAuth } from '@/src/context/AuthContext'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useOutboxItems } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { createMemberStorage } from '@/src/offline/storage'
import { rules } from '@/src/utils/validation'
import { FactList } from './FactList'

const schema = Joi.object({ password: rules.password.required() })
const REMOVED_FACTS = { login: 'key-outline', locations: 'location-outline' }
const KEPT_FACTS = { documents: 'receipt-outline', hours: 'time-outline' }

export function DeleteAccountScreen() {
  const { t } = useTranslation('account')
  const { signOut } = useAuth()
  const { keyValueStore } = useServices()
  const { requestConfirmation, showSuccess } = useFeedback()
  const { business, member, can } = useSession()
  const unsyncedCount = useOutboxItems().length
  const deleteAccount = useDeleteOwnAccount()
  const { form, submit } = useApiForm({
    schema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await deleteAccount.mutateAsync(values)
      // Signing out alone keeps the member's outbox, which can hold coordinates.
      createMemberStorage(keyValueStore, member.id).clear()
      signOut()
      showSuccess(t('deletion.done'))
    },
  })

  async function confirmAndSubmit() {
    const confirmation = {
      ...t('deletion.confirmation', { returnObjects: true }),
      isDestructive: true,
    }
    if ((await form.trigger()) && (await requestConfirmation(confirmation))) await submit()
  }

  return (
    <FormScreen
      form={form}
      submit={confirmAndSubmit}
      header={<Header title={t('deletion.title')} subtitle={member.email} />}
      submitLabel={t('deletion.submit')}
      submitVariant="danger"
    >
      {can('administer') && (
        <Banner tone="warning" message={t('deletion.adminWarning', { name: business.name })} />
      )}
      {unsyncedCount > 0 && (
        <Banner tone="warning" message={t('deletion.unsynced', { count: unsyncedCount })} />
      )}
      <FactList textKey="deletion.removed" iconsByFact={REMOVED_FACTS} tone="danger" />
      <FactList textKey="deletion.kept" iconsByFact={KEPT_FACTS} tone="neutral" />
      <Card>
        <PasswordField
          name="password"
          label={t('auth:password')}
          hint={t('deletion.passwordHint')}
        />
      </Card>
    </FormScreen>
  )
}
