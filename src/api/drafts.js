/**
 * Saves, posts and discards drafts. A draft is `{ id, version, content }`: `id` is generated on the
 * phone, `version` is the one that was read from the server (none for a new draft), and `content`
 * is the rest of the request body.
 */
import { onlineManager, useQueryClient } from '@tanstack/react-query'
import { useOutbox, useOutboxItems } from '@/src/context/OutboxContext'
import { useServices } from '@/src/context/ServicesContext'
import { useMemberStorage } from '@/src/hooks/useMemberStorage'
import { enqueueDraft, postDraft } from '@/src/offline/draftPosting'
import { useApiMutation } from './queries'

/** Resolves to `{ isSynced }`, which is false while the draft waits in the outbox. */
export function useSaveDraft() {
  const outbox = useOutbox()
  const { generateId } = useServices()

  async function saveDraft(_, draft) {
    const previousItem = outbox.findItem(draft.id)
    enqueueDraft({ outbox, generateId }, draft)
    try {
      return await outbox.sendNow(draft.id)
    } catch (error) {
      // The user may now leave the form, and the version that was queued exists nowhere else.
      if (previousItem) outbox.enqueue(previousItem)
      throw error
    }
  }
  return useApiMutation(saveDraft, [])
}

/** Returns a function that saves a draft without waiting. A refused one stays in the outbox. */
export function useQueueDraft() {
  const outbox = useOutbox()
  const { generateId } = useServices()
  return function queueDraft(draft) {
    enqueueDraft({ outbox, generateId }, draft)
    outbox.flush()
  }
}

/** Takes `{ draft, expectedTotal, isServerReachable }`. See `postDraft` for its results. */
export function usePostDraft() {
  const queryClient = useQueryClient()
  const outbox = useOutbox()
  const storage = useMemberStorage()
  const { generateId } = useServices()

  async function postAndCacheDraft(api, request) {
    const context = { api, storage, outbox, generateId, isOnline: onlineManager.isOnline() }
    const document = await postDraft(context, request)
    // The receipt then opens at once, also if the connection drops now.
    queryClient.setQueryData(['/documents/{id}', { path: { id: document.id } }], document)
    return document
  }
  return useApiMutation(postAndCacheDraft, ['document', 'stock'])
}

/** Takes a draft's id, and removes it from the outbox and the server. It also works offline. */
export function useDiscardDraft() {
  const outbox = useOutbox()
  const { generateId } = useServices()
  return useApiMutation((_, id) => {
    const itemId = generateId()
    outbox.discard(id)
    outbox.enqueue({ kind: 'draftDeletion', id: itemId, payload: { id } })
    return outbox.sendNow(itemId)
  }, [])
}

/** The ids of discarded drafts that the server still lists. */
export function useDiscardedDraftIds() {
  return useOutboxItems()
    .filter((item) => item.kind === 'draftDeletion' && !item.error)
    .map((item) => item.payload.id)
}
