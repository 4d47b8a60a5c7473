import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useUpdateOwnAccount } from '@/src/api/ownAccount'
import { FormSheet, TextField } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useSession } from '@/src/context/SessionContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'

const schema = Joi.object({ displayName: rules.name.required() })

export function NameSheet({ onClose }) {
  const { t } = useTranslation('account')
  const { showSuccess } = useFeedback()
  const { displayName } = useSession().member
  const updateAccount = useUpdateOwnAccount()
  const apiForm = useApiForm({
    schema,
    defaultValues: { displayName },
    async onSubmit(values) {
      await updateAccount.mutateAsync(values)
      showSuccess(t('name.saved'))
      onClose()
    },
  })
  return (
    <FormSheet {...apiForm} title={t('name.title')} onClose={onClose}>
      <TextField
        name="displayName"
        label={t('auth:yourName')}
        hint={t('name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={apiForm.submit}
      />
    </FormSheet>
  )
}
