import Joi from 'joi'
import { useTranslation } from 'react-i18next'
import { useChangePassword } from '@/src/api/ownAccount'
import { getNextFieldProps, NewPasswordField } from '@/src/components/auth/AccountFields'
import { FormScreen, Header, PasswordField } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { IntroCard } from './IntroCard'

const schema = Joi.object({
  currentPassword: rules.password.required(),
  newPassword: rules.newPassword.required(),
})

export function ChangePasswordScreen() {
  const { t } = useTranslation('account')
  const { showSuccess } = useFeedback()
  const changePassword = useChangePassword()
  const apiForm = useApiForm({
    schema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(values) {
      await changePassword.mutateAsync(values)
      showSuccess(t('password.changed'))
      goBack()
    },
  })
  return (
    <FormScreen
      {...apiForm}
      header={<Header title={t('password.title')} />}
      submitLabel={t('password.submit')}
    >
      <IntroCard
        icon="lock-closed-outline"
        tone="info"
        title={t('password.introTitle')}
        message={t('password.introMessage')}
      >
        <PasswordField
          name="currentPassword"
          label={t('password.current')}
          {...getNextFieldProps(apiForm.form, 'newPassword')}
        />
        <NewPasswordField name="newPassword" submit={apiForm.submit} />
      </IntroCard>
    </FormScreen>
  )
}
