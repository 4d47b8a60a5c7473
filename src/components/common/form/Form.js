import { FormProvider, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDiscardConfirmation, useDiscardGuard } from '@/src/hooks/useDiscardGuard'
import { Banner } from '../Banner'
import { Button } from '../Button'
import { Screen, ScreenContent } from '../Screen'
import { Sheet } from '../Sheet'

/** A refusal that belongs to no field of the enclosing form. */
function FormError() {
  const message = useFormState().errors.root?.message
  return message ? <Banner message={message} /> : null
}

/** The enclosing form's `FormError` and its submit button. */
export function FormFooter({ label, submit, variant }) {
  const { t } = useTranslation()
  const { isSubmitting } = useFormState()
  return (
    <>
      <FormError />
      <Button
        label={label ?? t('save')}
        variant={variant}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </>
  )
}

/** A screen for the `{ form, submit }` of `useApiForm`. Leaving it with changes asks first. */
export function FormScreen({ form, submit, submitLabel, submitVariant, header, footer, children }) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control })
  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful)
  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={
          footer ?? <FormFooter label={submitLabel} variant={submitVariant} submit={submit} />
        }
      >
        <ScreenContent>{children}</ScreenContent>
      </Screen>
    </FormProvider>
  )
}

/** Like `FormScreen`, in a sheet. `onSubmit` closes it. */
export function FormSheet({ form, submit, submitLabel, submitVariant, title, onClose, children }) {
  const { isDirty } = useFormState({ control: form.control })
  const confirmDiscard = useDiscardConfirmation()

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose()
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        onClose={requestClose}
        footer={<FormFooter label={submitLabel} variant={submitVariant} submit={submit} />}
      >
        {children}
      </Sheet>
    </FormProvider>
  )
}
