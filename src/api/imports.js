import { ApiError } from './ApiError'
import { useApiMutation } from './queries'

const MAX_FILE_SIZE = 5 * 1024 * 1024
// Long enough to upload the largest file over a slow mobile connection.
const IMPORT_TIMEOUT_MS = 120_000
const CHANGED_ENTITIES = ['contact', 'product', 'price_override', 'document', 'stock']

function sendImport(api, { entity, file, mapping, ...options }) {
  if (file.size > MAX_FILE_SIZE) throw new ApiError({ status: 422, code: 'file_too_large' })
  const fields = { ...options, fileName: file.name, mapping: JSON.stringify(mapping) }
  const body = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) body.append(name, String(value))
  }
  body.append('file', file.formPart)
  return api.post('/import/{entity}', { path: { entity }, body, timeoutMs: IMPORT_TIMEOUT_MS })
}

async function fetchPreview(api, request) {
  try {
    return await sendImport(api, request)
  } catch (error) {
    if (!error.details?.layout) throw error
    return { ...error.details.layout, refusal: error }
  }
}

/**
 * Takes `{ entity, file }` and the options of the route. When another sheet or mapping could
 * resolve a refusal, it resolves to the sheet's layout with that `refusal` instead of rejecting.
 */
export function usePreviewImport() {
  return useApiMutation(fetchPreview, [])
}

export function useCommitImport() {
  const commitImport = (api, request) => sendImport(api, { ...request, commit: true })
  return useApiMutation(commitImport, CHANGED_ENTITIES)
}
