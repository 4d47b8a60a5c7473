import { router } from 'expo-router'
import Joi from 'joi'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSignIn } from '@/src/api/auth'
import { BrandPanel } from '@/src/components/account/BrandPanel'
import {
  Banner,
  Button,
  Card,
  Column,
  EmailField,
  FormFooter,
  PasswordField,
  Text,
} from '@/src/components/common'
import { spacing } from '@/src/config/theme'
import { useAuth } from '@/src/context/AuthContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { createStylesHook } from '@/src/hooks/useTheme'
import { rules } from '@/src/utils/validation'
import { getNextFieldProps } from './AccountFields'

// Keeps the submit button above the keyboard while either field has the focus.
const KEYBOARD_CLEARANCE = 190

const schema = Joi.object({ email: rules.email.required(), password: rules.password.required() })

export function SignInScreen() {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.page}
      >
        <BrandPanel style={styles.brand} />
        <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
          <SignInForm />
          <Button
            variant="secondary"
            icon="storefront-outline"
            label={t('createBusiness.title')}
            onPress={() => router.push('/create-business')}
          />
          <Button
            variant="secondary"
            icon="ticket-outline"
            label={t('join.title')}
            onPress={() => router.push('/join')}
          />
        </Column>
      </KeyboardAwareScrollView>
    </View>
  )
}

function SignInForm() {
  const { t } = useTranslation('auth')
  const styles = useStyles()
  const { isExpired } = useAuth()
  const { form, submit } = useApiForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: useSignIn(),
  })
  const openPasswordReset = () =>
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } })
  return (
    <FormProvider {...form}>
      <Card gap="md" style={styles.card}>
        <Text role="heading" variant="title">
          {t('signIn.title')}
        </Text>
        {isExpired && <Banner tone="info" message={t('errors:invalid_token')} />}
        <EmailField
          name="email"
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          {...getNextFieldProps(form, 'password')}
        />
        <PasswordField
          name="password"
          label={t('password')}
          placeholder={t('signIn.passwordPlaceholder')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FormFooter label={t('signIn.title')} submit={submit} />
        <Button variant="link" label={t('signIn.forgotPassword')} onPress={openPasswordReset} />
      </Card>
    </FormProvider>
  )
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.background },
  brand: { paddingTop: 48, paddingBottom: 96 },
  content: { marginTop: -48, paddingHorizontal: 20 },
  card: { marginBottom: spacing.sm, padding: 20, paddingBottom: spacing.sm },
}))
