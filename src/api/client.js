import createClient from 'openapi-fetch'
import { ApiError } from './ApiError'

const REQUEST_TIMEOUT_MS = 15_000

/**
 * Returns `{ get, post, put, patch, delete }`. Each takes a route of the OpenAPI file and
 * `{ path, query, body, timeoutMs }`, and resolves to the reply's body or rejects with an
 * `ApiError`. A `FormData` body is sent as multipart, and any other as JSON.
 */
export function createApiClient({ apiUrl, fetch, token, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl: apiUrl,
    fetch,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })

  async function sendWithTimeout(method, route, options = {}) {
    const { path, query, body, timeoutMs = REQUEST_TIMEOUT_MS } = options
    const controller = new AbortController()
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs)
    const { signal } = controller
    try {
      return await client.request(method, route, { params: { path, query }, body, signal })
    } catch (error) {
      const code = signal.aborted ? 'timeout' : 'network_error'
      throw new ApiError({ code, message: `${method} ${route} failed: ${error.message}` })
    } finally {
      clearTimeout(timeoutId)
    }
  }

  async function sendRequest(method, route, options) {
    const { data, error, response } = await sendWithTimeout(method, route, options)
    if (response.ok) return data
    if (error?.code === 'invalid_token') onUnauthorized?.()
    // A proxy's error page has no `code`.
    const { code = 'server_error', message, details } = error || {}
    throw new ApiError({ status: response.status, code, message, details })
  }

  return {
    get: (route, options) => sendRequest('GET', route, options),
    post: (route, options) => sendRequest('POST', route, options),
    put: (route, options) => sendRequest('PUT', route, options),
    patch: (route, options) => sendRequest('PATCH', route, options),
    delete: (route, options) => sendRequest('DELETE', route, options),
  }
}
