import { joiResolver } from '@hookform/resolvers/joi'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ApiError } from '@/src/api/ApiError'
import { useServices } from '@/src/context/ServicesContext'
import { getErrorMessage } from '@/src/utils/errorMessages'

/**
 * Returns `{ form, submit }`: a react-hook-form instance validated by the joi `schema`, and a
 * function that calls `onSubmit(values)`. A refusal appears beside the form field that its
 * `details.field` names, or else in the form's banner. A form with several actions calls
 * `submitWith(handler)` instead.
 */
export function useApiForm({ schema, defaultValues, onSubmit }) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const messages = t('validation:messages', { returnObjects: true, keySeparator: '/' })
  const form = useForm({ defaultValues, resolver: joiResolver(schema, { messages }) })

  async function submitValues(handler, values) {
    try {
      await handler(values)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const { field } = error.details
      const value = field ? form.getValues(field) : undefined
      const isFormField = value !== undefined && !Array.isArray(value)
      const formError = { type: error.code, message: getErrorMessage(error) }
      form.setError(isFormField ? field : 'root', formError, { shouldFocus: true })
      haptics.signalError()
    }
  }

  const submitWith = (handler) =>
    form.handleSubmit((values) => submitValues(handler, values), haptics.signalError)()

  return { form, submit: () => submitWith(onSubmit), submitWith }
}
