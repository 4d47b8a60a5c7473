import { useLocalSearchParams } from 'expo-router'
import Joi from 'joi'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirmPasswordReset, useRequestPasswordReset } from '@/src/api/auth'
import { IntroCard } from '@/src/components/account/IntroCard'
import { Button, EmailField } from '@/src/components/common'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { rules } from '@/src/utils/validation'
import { NewPasswordField } from './AccountFields'
import { CodeField } from './CodeField'
import { StepScreen } from './StepScreen'

const emailSchema = Joi.object({ email: rules.email.required() })
const passwordSchema = Joi.object({
  code: rules.shortText.required(),
  password: rules.newPassword.required(),
})

export function ResetPasswordScreen() {
  const params = useLocalSearchParams()
  const [email, setEmail] = useState(params.email ?? '')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function showPasswordStep(recipient) {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  if (isCodeSent) return <PasswordStep email={email} onRestart={() => setIsCodeSent(false)} />
  return <EmailStep defaultEmail={email} onCodeSent={showPasswordStep} />
}

function EmailStep({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth')
  const requestReset = useRequestPasswordReset()
  const { form, submit } = useApiForm({
    schema: emailSchema,
    defaultValues: { email: defaultEmail },
    async onSubmit({ email }) {
      const { isMailConfigured } = await requestReset(email)
      if (isMailConfigured) onCodeSent(email)
      else form.setError('root', { message: t('reset.mailUnavailable') })
    },
  })
  return (
    <StepScreen
      {...{ form, submit }}
      title={t('reset.title')}
      stepNumber={1}
      submitLabel={t('reset.sendCode')}
    >
      <IntroCard icon="key-outline" title={t('reset.emailTitle')} message={t('reset.emailMessage')}>
        <EmailField
          name="email"
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          autoFocus={!defaultEmail}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </IntroCard>
    </StepScreen>
  )
}

function PasswordStep({ email, onRestart }) {
  const { t } = useTranslation('auth')
  const { showSuccess } = useFeedback()
  const confirmReset = useConfirmPasswordReset()
  const apiForm = useApiForm({
    schema: passwordSchema,
    defaultValues: { code: '', password: '' },
    async onSubmit(values) {
      await confirmReset({ ...values, email })
      showSuccess(t('account:password.changed'))
    },
  })
  return (
    <StepScreen
      {...apiForm}
      title={t('reset.title')}
      stepNumber={2}
      submitLabel={t('reset.submit')}
    >
      <IntroCard
        icon="mail-unread-outline"
        title={t('reset.codeTitle')}
        message={t('reset.codeMessage', { email })}
      >
        <CodeField
          name="code"
          groupCount={2}
          label={t('reset.code')}
          placeholder={t('reset.codePlaceholder')}
          inputMode="numeric"
        />
        <NewPasswordField name="password" submit={apiForm.submit} />
      </IntroCard>
      <Button variant="link" label={t('reset.restart')} onPress={onRestart} />
    </StepScreen>
  )
}
