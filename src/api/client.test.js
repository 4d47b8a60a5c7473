import { createApiClient } from './client'

function createClient(fetch, options) {
  return createApiClient({ apiUrl: 'https://api.example.com', fetch, ...options })
}

function createFetchMock(status, body) {
  return jest.fn(async () => new Response(JSON.stringify(body), { status }))
}

function fetchUntilAborted({ signal }) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')))
  })
}

beforeEach(() => jest.useFakeTimers())

test('resolves to the body of the reply', async () => {
  const api = createClient(createFetchMock(200, { status: 'ok' }))

  await expect(api.get('/health')).resolves.toEqual({ status: 'ok' })
})

test('encodes path and query parameters', async () => {
  const fetch = createFetchMock(200, {})

  await createClient(fetch).get('/members/{id}', { path: { id: 'a/b' }, query: { search: 'R&D' } })

  expect(fetch.mock.lastCall[0].url).toBe('https://api.example.com/members/a%2Fb?search=R%26D')
})

test.each([
  ['abc', 'Bearer abc'],
  [undefined, null],
])('sends token %p as the Authorization header %p', async (token, expectedHeader) => {
  const fetch = createFetchMock(200, {})

  await createClient(fetch, { token }).get('/business')

  expect(fetch.mock.lastCall[0].headers.get('Authorization')).toBe(expectedHeader)
})

test('rejects with the status, code and details of a refusal', async () => {
  const refusal = { code: 'duplicate_value', details: { field: 'email' } }

  const request = createClient(createFetchMock(409, refusal)).post('/auth/register')

  await expect(request).rejects.toMatchObject({ status: 409, isTransient: false, ...refusal })
})

test('reports the error page of a proxy as a transient server error', async () => {
  const api = createClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }))

  await expect(api.get('/health')).rejects.toMatchObject({
    code: 'server_error',
    isTransient: true,
  })
})

test('reports a failed connection as a network error', async () => {
  const api = createClient(() => Promise.reject(new TypeError('Network request failed')))

  await expect(api.get('/health')).rejects.toMatchObject({ code: 'network_error', status: 0 })
})

test.each([
  [undefined, 15_000],
  [60_000, 60_000],
])('with timeoutMs %p, times out after %d ms', async (timeoutMs, expectedDurationMs) => {
  const onRejected = jest.fn()
  createClient(fetchUntilAborted).get('/health', { timeoutMs }).catch(onRejected)

  await jest.advanceTimersByTimeAsync(expectedDurationMs - 1)
  expect(onRejected).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onRejected.mock.lastCall[0].code).toBe('timeout')
})

test.each([
  ['invalid_token', 1],
  ['invalid_credentials', 0],
])('for a 401 with code %s, calls onUnauthorized %d times', async (code, expectedCallCount) => {
  const onUnauthorized = jest.fn()
  const api = createClient(createFetchMock(401, { code }), { onUnauthorized })

  await expect(api.get('/business')).rejects.toMatchObject({ code })

  expect(onUnauthorized).toHaveBeenCalledTimes(expectedCallCount)
})
