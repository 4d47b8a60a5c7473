import { ApiError } from '@/src/api/ApiError'
import { readSyncState, sendDraft, updateSyncState } from './draftSync'

const POST_ATTEMPT_COUNT = 2

export function enqueueDraft({ outbox, generateId }, draft) {
  outbox.enqueue({
    kind: 'draft',
    id: draft.id,
    dependsOn: draft.content.contactId,
    payload: { ...draft, copyId: generateId() },
  })
}

/** Sends the draft's new customer, and any older version that would overwrite this one later. */
async function flushPrerequisites(outbox, { id, content }) {
  function isPrerequisiteWaiting() {
    const item = outbox.findItem(content.contactId) ?? outbox.findItem(id)
    return Boolean(item) && !item.error && !outbox.findItem(item.dependsOn)?.error
  }
  if (isPrerequisiteWaiting()) await outbox.flush()
  if (isPrerequisiteWaiting()) throw new ApiError({ code: 'network_error' })
}

async function saveBeforePosting(context, draft) {
  const { outbox, storage, isOnline } = context
  try {
    if (!isOnline) throw new ApiError({ code: 'network_error' })
    await flushPrerequisites(outbox, draft)
    await sendDraft(context, draft)
    outbox.discard(draft.id)
  } catch (error) {
    if (!error.isTransient) throw error
    enqueueDraft(context, draft)
    const { isPostUnconfirmed } = readSyncState(storage, draft.id)
    throw new ApiError({ code: isPostUnconfirmed ? 'outcome_unknown' : 'posting_offline' })
  }
}

/** True when no version of `draft`, and no new customer of it, has been sent or waits to be. */
function isNewDraft({ outbox, storage }, { id, version, content }) {
  const state = readSyncState(storage, id)
  const isSent = version || state.version || state.unconfirmedSave
  return !isSent && !outbox.findItem(id) && !outbox.findItem(content.contactId)
}

// Posting is idempotent, so repeating the request reveals the outcome of a lost reply.
async function postWithRetry({ api, storage }, id, route, options) {
  updateSyncState(storage, id, { isPostUnconfirmed: true })
  for (let attempt = 0; attempt < POST_ATTEMPT_COUNT; attempt += 1) {
    try {
      return await api.post(route, options)
    } catch (error) {
      if (error.isTransient) continue
      updateSyncState(storage, id, { isPostUnconfirmed: false })
      throw error
    }
  }
  throw new ApiError({ code: 'outcome_unknown' })
}

async function postNewDraft(context, draft, expectedTotal) {
  const body = { ...draft.content, id: draft.id, expectedTotal }
  try {
    return await postWithRetry(context, draft.id, '/documents/post', { body })
  } catch (error) {
    // A refused document stays a draft. The caller needs the refusal, whether or not this saves.
    if (!error.isTransient) await Promise.allSettled([sendDraft(context, draft)])
    throw error
  }
}

/**
 * Saves and posts `draft`, and resolves to the posted document. Besides the server's codes, it
 * rejects with `posting_offline` (the draft is in the outbox), `outcome_unknown` (calling it again
 * is safe) and `document_not_draft` (an earlier attempt or another phone posted other content).
 *
 * With `isServerReachable`, a new draft takes one request. Otherwise it is saved first, because a
 * save that gets no reply still proves that nothing was posted.
 */
export async function postDraft(context, { draft, expectedTotal, isServerReachable }) {
  if (context.isOnline && isServerReachable && isNewDraft(context, draft)) {
    return postNewDraft(context, draft, expectedTotal)
  }
  await saveBeforePosting(context, draft)
  const options = { path: { id: draft.id }, body: { expectedTotal } }
  return postWithRetry(context, draft.id, '/documents/{id}/post', options)
}
