/**
 * Saves and posts drafts. A draft is `{ id, version, content }`: `id` is generated on the phone,
 * `version` is the one that was read from the server (none for a new draft), and `content` is the
 * rest of the request body.
 */
import { onlineManager } from '@tanstack/react-query'
import { useOutbox } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useMemberStorage } from '@/src/hooks/useStoredState'
import { sendDraft } from '@/src/offline/draftSync'
import { ApiError } from './ApiError'
import { useApiMutation } from './queries'

const POST_ATTEMPT_COUNT = 2

function useEnqueueDraft() {
  const outbox = useOutbox()
  const { generateId } = useServices()
  return (draft) =>
    outbox.enqueue({
      kind: 'draft',
      id: draft.id,
      dependsOn: draft.content.contactId,
      payload: { ...draft, copyId: generateId() },
    })
}

/** Resolves to `{ isSynced }`, which is false while the draft waits in the outbox. */
export function useSaveDraft() {
  const outbox = useOutbox()
  const enqueueDraft = useEnqueueDraft()
  return useApiMutation((_, draft) => {
    enqueueDraft(draft)
    return outbox.sendNow(draft.id)
  }, [])
}

function useSaveBeforePosting() {
  const outbox = useOutbox()
  const storage = useMemberStorage()
  const enqueueDraft = useEnqueueDraft()

  return async function saveBeforePosting(api, draft) {
    try {
      if (!onlineManager.isOnline()) throw new ApiError({ code: 'network_error' })
      // The draft may name a customer who is still in the outbox.
      await outbox.flush()
      const document = await sendDraft({ api, storage }, draft)
      outbox.discard(draft.id)
      return document
    } catch (error) {
      if (!error.isTransient) throw error
      enqueueDraft(draft)
      const wasPostSent = storage.read('unconfirmedPostId') === draft.id
      throw new ApiError({ code: wasPostSent ? 'outcome_unknown' : 'posting_offline' })
    }
  }
}

/**
 * Saves a draft that is about to be posted, and resolves to it with the server's amounts. It
 * rejects like `usePostDraft`.
 */
export function usePriceDraft() {
  return useApiMutation(useSaveBeforePosting(), ['document'])
}

/**
 * Saves and posts `{ draft, expectedTotal }`, and resolves to the posted document. Besides the
 * server's codes, it rejects with `posting_offline` (the draft is in the outbox),
 * `outcome_unknown` (calling it again is safe) and `document_not_draft` (an earlier attempt or
 * another phone posted other content).
 */
export function usePostDraft() {
  const storage = useMemberStorage()
  const saveBeforePosting = useSaveBeforePosting()

  async function postDraft(api, { draft, expectedTotal }) {
    await saveBeforePosting(api, draft)
    storage.write('unconfirmedPostId', draft.id)
    try {
      return await postUntilAnswered(api, draft.id, expectedTotal)
    } catch (error) {
      if (!error.isTransient) storage.write('unconfirmedPostId', null)
      throw error
    }
  }

  return useApiMutation(postDraft, ['document', 'stock'])
}

// Posting is idempotent, so repeating the request reveals the outcome of a lost reply.
async function postUntilAnswered(api, id, expectedTotal) {
  for (let attempt = 0; attempt < POST_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await api.post('/documents/{id}/post', { path: { id }, body: { expectedTotal } })
    } catch (error) {
      if (!error.isTransient) throw error
    }
  }
  throw new ApiError({ code: 'outcome_unknown' })
}
