import { router, useNavigation } from 'expo-router'
import Joi from 'joi'
import { useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { usePostDraft, useSaveDraft } from '@/src/api/drafts'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useServices } from '@/src/context/ServicesContext'
import { useApiForm } from '@/src/hooks/useApiForm'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { goBack } from '@/src/utils/navigation'
import { rules } from '@/src/utils/validation'
import { listShortages } from '../shortages'
import { findPostingErrors } from './draftContent'

// Posting fails with these codes only after the draft has been saved or queued.
const SAVED_DRAFT_CODES = [
  'insufficient_stock',
  'period_locked',
  'posting_offline',
  'outcome_unknown',
]

const COMMON_FIELDS = ['type', 'posId', 'date', 'note']

// Only typed fields can be malformed. A line is validated in its own sheet.
const RULES_BY_FIELD = {
  note: rules.longText,
  amount: rules.positiveMoney,
  fixedDiscount: rules.money.default('0'),
  tenders: Joi.array().items(Joi.object({ amount: rules.money }).unknown()),
}

function buildFormOptions(fields, initialValues) {
  const mapFields = (getValue) =>
    Object.fromEntries([...COMMON_FIELDS, ...fields].map((name) => [name, getValue(name)]))
  return {
    schema: Joi.object(mapFields((name) => RULES_BY_FIELD[name] ?? Joi.any())),
    defaultValues: mapFields((name) => initialValues[name] ?? null),
  }
}

/**
 * The form of an editor, for `EditorLayout`. It holds the common fields and those named in
 * `fields`. Each starts from `overrides`, or else from the draft's content.
 */
export function useDraftForm(draft, fields, overrides) {
  const { t } = useTranslation('documents')
  const { showSuccess } = useFeedback()
  const { haptics } = useServices()
  const navigation = useNavigation()
  const saveMutation = useSaveDraft()
  const postMutation = usePostDraft()
  const [formOptions] = useState(() => buildFormOptions(fields, { ...draft.content, ...overrides }))
  const { form, submitWith } = useApiForm(formOptions)
  const values = useWatch({ control: form.control })
  const { id, version } = draft

  // A refusal in the banner describes the values that were submitted.
  const valuesKey = JSON.stringify(values)
  useEffect(() => form.clearErrors('root'), [form, valuesKey])

  function openDocument() {
    const isDetailBelow = navigation.getState().routes.at(-2)?.params?.id === id
    if (isDetailBelow) router.back()
    else router.replace(`/documents/${id}`)
  }

  async function saveDraft(content, { total }) {
    const { isSynced } = await saveMutation.mutateAsync({ id, version, content, total })
    showSuccess(t(isSynced ? 'editor.saved' : 'editor.savedOffline'))
    goBack()
  }

  function showPostingErrors(errors) {
    for (const [field, code] of errors) {
      form.setError(field, { type: code, message: getErrorMessage({ code, details: { field } }) })
    }
    haptics.signalError()
  }

  async function postDraft(content, settlement) {
    const errors = Object.entries(findPostingErrors(content, settlement))
    if (errors.length > 0) return showPostingErrors(errors)
    const { total } = settlement
    try {
      const request = { draft: { id, version, content, total }, expectedTotal: total }
      const { number } = await postMutation.mutateAsync(request)
      showSuccess(t('posted', { number }))
      openDocument()
    } catch (error) {
      if (SAVED_DRAFT_CODES.includes(error.code)) form.reset(form.getValues())
      throw error
    }
  }

  return {
    draft,
    form,
    values,
    submitWith,
    saveDraft,
    postDraft,
    openDocument,
    isSaving: saveMutation.isPending,
    isPosting: postMutation.isPending,
    shortages: listShortages(postMutation.error).filter(
      (shortage) => shortage.warehouseId === values.warehouseId,
    ),
  }
}

/** Changes several fields as the user would, which clears their errors. */
export function changeFields(form, changes) {
  for (const [name, value] of Object.entries(changes)) {
    form.setValue(name, value, { shouldDirty: true })
    form.clearErrors(name)
  }
}
