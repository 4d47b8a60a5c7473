import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePostDocument } from '@/src/api/documents'
import { useFeedback } from '@/src/context/FeedbackContext'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { getErrorMessage } from '@/src/utils/errorMessages'
import { listShortages } from '../shortages'

/** Posts a draft from its detail screen, which has no fields to show a refusal beside. */
export function useDraftPosting({ id, status, total, version }) {
  const { t } = useTranslation('documents')
  const { showSuccess } = useFeedback()
  const isOnline = useIsOnline()
  const mutation = usePostDocument(id)
  const [postedVersion, setPostedVersion] = useState()
  // A refusal no longer applies once the draft has been edited or posted.
  const error = status === 'draft' && version === postedVersion ? mutation.error : null

  function postDraft() {
    setPostedVersion(version)
    const onSuccess = ({ number }) => showSuccess(t('posted', { number }))
    mutation.mutate({ expectedTotal: total }, { onSuccess })
  }

  function describeError() {
    if (error.code === 'field_required') return t('errors:draft_incomplete')
    if (!error.isTransient) return getErrorMessage(error)
    return t(isOnline ? 'errors:outcome_unknown' : 'errors:connection_required')
  }

  return {
    postDraft,
    isPending: mutation.isPending,
    errorMessage: error && describeError(),
    shortages: listShortages(error),
  }
}
