const SYNC_STATES_KEY = 'draftSyncStates'
const MAX_SYNC_STATE_COUNT = 100

/**
 * Returns what this phone knows about a draft:
 *
 * - `version`: the last one that it saved, so that its own earlier save is not a conflict.
 * - `unconfirmedSave`: a save that was sent and got no reply.
 * - `isPostUnconfirmed`: the same for a post.
 * - `paymentMethod`: the method chosen for a sale. Pay later has no tender to record it.
 */
export function readSyncState(storage, id) {
  return storage.read(SYNC_STATES_KEY)?.[id] ?? {}
}

export function updateSyncState(storage, id, changes) {
  const { [id]: state, ...otherStates } = storage.read(SYNC_STATES_KEY) ?? {}
  const entries = [...Object.entries(otherStates), [id, { ...state, ...changes }]]
  storage.write(SYNC_STATES_KEY, Object.fromEntries(entries.slice(-MAX_SYNC_STATE_COUNT)))
}

/** True for a 404 about the draft itself, as opposed to a record that it names. */
export function isDraftMissing({ code, details }) {
  return code === 'not_found' && !details.field
}

function ignoreRefusal(error) {
  if (error.isTransient) throw error
}

async function saveDraft({ api, storage }, { id, version, content }) {
  const knownVersion = Math.max(version ?? 0, readSyncState(storage, id).version ?? 0)
  updateSyncState(storage, id, { unconfirmedSave: { id, version, content } })
  try {
    const document = await (knownVersion
      ? api.put('/documents/{id}', { path: { id }, body: { ...content, version: knownVersion } })
      : api.post('/documents', { body: { ...content, id } }))
    updateSyncState(storage, id, { version: document.version, unconfirmedSave: undefined })
    return document
  } catch (error) {
    const isRefused = !error.isTransient && error.status !== 401
    if (isRefused) updateSyncState(storage, id, { unconfirmedSave: undefined })
    throw error
  }
}

/** Creates or updates a draft on the server, and returns the saved document. */
export async function sendDraft(context, draft) {
  // A save whose reply was lost may have raised the version. Repeating it reveals that version.
  const { unconfirmedSave } = readSyncState(context.storage, draft.id)
  const isEdited = JSON.stringify(unconfirmedSave?.content) !== JSON.stringify(draft.content)
  if (unconfirmedSave && isEdited) await saveDraft(context, unconfirmedSave).catch(ignoreRefusal)
  return saveDraft(context, draft)
}

/** Keeps both versions when another phone has changed or deleted the draft. */
export async function sendDraftOrCopy(context, draft) {
  try {
    return await sendDraft(context, draft)
  } catch (error) {
    if (error.code !== 'version_conflict' && !isDraftMissing(error)) throw error
    return sendDraft(context, { id: draft.copyId, content: draft.content })
  }
}

/** Succeeds too for a draft that never reached the server. */
export async function deleteDraft({ api }, { id }) {
  try {
    await api.delete('/documents/{id}', { path: { id } })
  } catch (error) {
    if (!isDraftMissing(error)) throw error
  }
}
