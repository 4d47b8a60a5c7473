const VERSIONS_KEY = 'draftVersions'
const MAX_STORED_VERSION_COUNT = 100

/** Creates or updates a draft on the server, and returns the saved document. */
export async function sendDraft({ api, storage }, { id, version, content }) {
  // The phone remembers the versions that it saved, so its own earlier save is not a conflict.
  const savedVersions = storage.read(VERSIONS_KEY) ?? {}
  const knownVersion = Math.max(version ?? 0, savedVersions[id] ?? 0)
  const document = await (knownVersion
    ? updateDraft(api, id, knownVersion, content)
    : createDraft(api, id, content))
  const entries = Object.entries({ ...savedVersions, [id]: document.version })
  storage.write(VERSIONS_KEY, Object.fromEntries(entries.slice(-MAX_STORED_VERSION_COUNT)))
  return document
}

/** Keeps both versions when another phone has changed or deleted the draft. */
export async function sendDraftOrCopy(context, draft) {
  try {
    return await sendDraft(context, draft)
  } catch (error) {
    const isDeleted = error.code === 'not_found' && !error.details.field
    if (error.code !== 'version_conflict' && !isDeleted) throw error
    return sendDraft(context, { id: draft.copyId, content: draft.content })
  }
}

function updateDraft(api, id, version, content) {
  return api.put('/documents/{id}', { path: { id }, body: { ...content, version } })
}

async function createDraft(api, id, content) {
  try {
    return await api.post('/documents', { body: { ...content, id } })
  } catch (error) {
    if (error.code !== 'version_conflict') throw error
    // An earlier create with other content was applied, but its reply was lost.
    return updateDraft(api, id, 1, content)
  }
}
