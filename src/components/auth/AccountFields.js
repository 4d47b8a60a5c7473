import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { PrivacyNotice } from '@/src/components/account/PrivacyNotice'
import {
  Button,
  Card,
  EmailField,
  PasswordField,
  Section,
  Sheet,
  TextField,
} from '@/src/components/common'
import { useDisclosure } from '@/src/hooks/useDisclosure'
import { rules } from '@/src/utils/validation'

export const ACCOUNT_RULES = {
  displayName: rules.name.required(),
  email: rules.email.required(),
  password: rules.newPassword.required(),
}

/** The input props that make the keyboard's return key move to the field `name`. */
export function getNextFieldProps(form, name) {
  const onSubmitEditing = () => form.setFocus(name)
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing }
}

export function NewPasswordField({ submit, ...props }) {
  const { t } = useTranslation('auth')
  return (
    <PasswordField
      isNew
      label={t('newPassword')}
      hint={t('passwordHint')}
      enterKeyHint="go"
      onSubmitEditing={submit}
      {...props}
    />
  )
}

/** The fields of `ACCOUNT_RULES`, and the privacy notice that applies to a new account. */
export function AccountFields({ submit }) {
  const { t } = useTranslation('auth')
  const form = useFormContext()
  const privacySheet = useDisclosure()
  return (
    <Section title={t('yourAccount')}>
      <Card gap="md">
        <TextField
          name="displayName"
          label={t('yourName')}
          autoComplete="name"
          autoCapitalize="words"
          {...getNextFieldProps(form, 'email')}
        />
        <EmailField
          name="email"
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          {...getNextFieldProps(form, 'password')}
        />
        <NewPasswordField name="password" label={t('password')} submit={submit} />
      </Card>
      <Button
        variant="link"
        icon="shield-checkmark-outline"
        label={t('privacyLink')}
        onPress={privacySheet.open}
      />
      {privacySheet.isOpen && (
        <Sheet title={t('account:privacy.title')} onClose={privacySheet.close}>
          <PrivacyNotice />
        </Sheet>
      )}
    </Section>
  )
}
